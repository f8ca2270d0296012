import type { DayEntry } from './dayEntry';

/** Identifies one day of one edition. */
export type DayId = Pick<DayEntry, 'edition' | 'date'>;

export function getDayKey({ edition, date }: DayId): string {
  return `${edition}/${date}`;
}
