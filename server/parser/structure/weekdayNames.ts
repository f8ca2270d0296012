/** By `Weekday`. «Неделя» is Sunday; «Четверток» and «Пяток» are the Slavonic names. */
const WEEKDAY_STEMS = [
  '(?:недел[яю]|воскресенье)',
  'понедельник',
  'вторник',
  'сред[ау]',
  'четвер(?:г|ток)',
  'пят(?:ниц[ау]|ок)',
  'суббот[ау]',
];
const WEEKDAY_PATTERNS = WEEKDAY_STEMS.map((stem) => new RegExp(`^${stem}$`, 'i'));

/** The source of a pattern that captures a weekday's name, after the «Великий» of Holy Week. */
export const WEEKDAY_SOURCE = `(?:велик\\S\\S )?(${WEEKDAY_STEMS.join('|')})(?![а-я])`;

/** The `Weekday` of a name that `WEEKDAY_SOURCE` captured. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(name));
}
