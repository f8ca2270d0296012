import { NEW_STYLE, OLD_STYLE } from '../calendar/calendarStyle';
import { getFastSeason } from '../calendar/fastSeason';
import type { FastSeasonId } from '../calendar/fastSeason';
import { getLiturgicalDate } from '../calendar/liturgicalDate';
import { parseIsoDate } from '../date/isoDate';
import { listMonthDates } from '../date/isoMonth';
import type { IsoMonth } from '../date/isoMonth';
import { FEAST_SIGN } from '../day/dayEntry';
import type { Edition } from '../day/dayEntry';
import type { DaySummary } from '../day/daySummary';

/** A feast of the month: polyeleos or higher in the Russian edition, any printed sign in the Romanian. */
export function isListedFeast(day: DaySummary, edition: Edition): boolean {
  return edition === 'ro' ? day.printedSign !== null : day.feastSign >= FEAST_SIGN.polyeleos;
}

/** The long fasts and fast-free periods that have a day in `month`, in date order. */
export function listMonthFastSeasons(edition: Edition, month: IsoMonth): FastSeasonId[] {
  const style = edition === 'ro' ? NEW_STYLE : OLD_STYLE;
  const seasons = listMonthDates(month).map((date) =>
    getFastSeason(getLiturgicalDate(style, parseIsoDate(date))),
  );
  return [...new Set(seasons)].filter((season) => season !== null);
}
