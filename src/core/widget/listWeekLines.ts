import { getWeekday } from '../date/dayNumber';
import { parseIsoDate } from '../date/isoDate';
import type { DayEntry } from '../day/dayEntry';
import { dateMessages } from '../i18n/messages/dateMessages';
import { widgetMessages } from '../i18n/messages/widgetMessages';
import { isListedFeast } from '../month/monthFeasts';
import type { Language } from '../settings/settings';

/** What fits under the title of a lock-screen widget. */
const MAX_LINE_COUNT = 3;

/** The highest-ranking feasts of `weekDays` in date order, each as `Пт · Введение во храм Богородицы`. */
export function listWeekLines(weekDays: readonly DayEntry[], language: Language): string[] {
  const feasts = weekDays.filter((day) => isListedFeast(day, day.edition));
  if (feasts.length === 0) return [widgetMessages[language].noWeekFeasts];

  const highestFeasts = [...feasts]
    .sort((first, second) => second.feastSign - first.feastSign)
    .slice(0, MAX_LINE_COUNT);
  return feasts
    .filter((day) => highestFeasts.includes(day))
    .map(({ date, shortTitle, feastTitle }) => {
      const weekday = dateMessages[language].shortWeekdays[getWeekday(parseIsoDate(date))];
      return `${weekday} · ${shortTitle ?? feastTitle}`;
    });
}
