import { getWeekday } from '../date/dayNumber';
import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { Section } from '../day/dayEntry';
import { documentMessages } from '../i18n/messages/documentMessages';
import { liturgyMessages } from '../i18n/messages/liturgyMessages';
import type { Language } from '../settings/settings';

/** `Вечерня`, or `Часы, Изобразительны`. */
export function formatSectionTitle({ kinds }: Section, language: Language): string {
  const serviceNames = kinds.map((kind) => liturgyMessages[language].services[kind]);
  return serviceNames.join(', ') || documentMessages[language].instructions;
}

/** When the section of the day `date` is served: `в субботу вечером`, or `в воскресенье`. */
export function formatSectionTime({ servedOn }: Section, date: IsoDate, language: Language): string {
  const messages = documentMessages[language];
  const isOnEve = servedOn === 'eve';
  const onWeekday = messages.onWeekdays[getWeekday(parseIsoDate(date) - (isOnEve ? 1 : 0))] ?? '';
  return isOnEve ? messages.formatEvening(onWeekday) : onWeekday;
}
