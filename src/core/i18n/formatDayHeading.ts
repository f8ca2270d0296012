import { getWeekday } from '../date/dayNumber';
import { parseIsoDate, splitIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { OrderedDay } from '../day/orders';
import type { Language } from '../settings/settings';
import { formatDayAndMonth, formatFullDate, formatWeekday } from './formatDate';
import { dateMessages } from './messages/dateMessages';
import { liturgyMessages } from './messages/liturgyMessages';
import { readingsMessages } from './messages/readingsMessages';

interface DayHeadingOptions {
  language: Language;
  today: IsoDate;
  /** The subtitle gives the tone and the order, if the day has either. */
  isCompact: boolean;
  /** Uses abbreviations. */
  isNarrow: boolean;
}

/** The Romanian edition always has the year in its subtitle. */
function formatTitle(
  { edition, date }: OrderedDay,
  { language, today, isNarrow }: DayHeadingOptions,
): string {
  const { year } = splitIsoDate(date);
  const weekday = formatWeekday(date, language);
  if (edition === 'ro' || year === splitIsoDate(today).year) return weekday;
  return `${isNarrow ? dateMessages[language].shortWeekdays[getWeekday(parseIsoDate(date))] : weekday}, ${year}`;
}

function formatDateLine(
  { edition, date, oldStyleDate }: OrderedDay,
  { language, isNarrow }: DayHeadingOptions,
): string {
  if (edition === 'ro') return formatFullDate(date, language);
  const { formatOldStyle, formatShortOldStyle } = dateMessages[language];
  return (isNarrow ? formatShortOldStyle : formatOldStyle)(formatDayAndMonth(oldStyleDate, language));
}

function formatToneAndOrder({ edition, tone, orderId }: OrderedDay, language: Language): string {
  const { formatTone } = liturgyMessages[language];
  const { orderLetters } = liturgyMessages[edition];
  const order = orderId && readingsMessages[language].formatOrder(orderLetters[orderId]);
  return [tone && formatTone(tone), order].filter(Boolean).join(' · ');
}

/** The two lines beside the date tile of the Day screen. */
export function formatDayHeading(
  day: OrderedDay,
  options: DayHeadingOptions,
): { title: string; subtitle: string } {
  const compactSubtitle = options.isCompact ? formatToneAndOrder(day, options.language) : '';
  return { title: formatTitle(day, options), subtitle: compactSubtitle || formatDateLine(day, options) };
}
