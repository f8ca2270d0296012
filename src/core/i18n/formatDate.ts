import { getWeekday } from '../date/dayNumber';
import type { MonthDay } from '../date/dayNumber';
import { parseIsoDate, splitIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { splitIsoMonth } from '../date/isoMonth';
import type { IsoMonth } from '../date/isoMonth';
import type { Language } from '../settings/settings';
import { dateMessages } from './messages/dateMessages';

/** `22 ноября`. */
export function formatMonthDay({ month, day }: MonthDay, language: Language): string {
  return `${day} ${dateMessages[language].monthsInDate[month - 1]}`;
}

/** `22 ноября`. Accepts a civil or an old-style date. */
export function formatDayAndMonth(date: IsoDate, language: Language): string {
  return formatMonthDay(splitIsoDate(date), language);
}

/** `22 ноября 2026`. Accepts a civil or an old-style date. */
export function formatFullDate(date: IsoDate, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${splitIsoDate(date).year}`;
}

/** `Воскресенье`. */
export function formatWeekday(date: IsoDate, language: Language): string {
  return dateMessages[language].weekdays[getWeekday(parseIsoDate(date))] ?? '';
}

/** `Воскресенье, 22 ноября`. */
export function formatWeekdayAndDate(date: IsoDate, language: Language): string {
  return `${formatWeekday(date, language)}, ${formatDayAndMonth(date, language)}`;
}

/** `Декабрь 2026`. */
export function formatMonthAndYear(isoMonth: IsoMonth, language: Language): string {
  const { year, month } = splitIsoMonth(isoMonth);
  return `${dateMessages[language].months[month - 1]} ${year}`;
}
