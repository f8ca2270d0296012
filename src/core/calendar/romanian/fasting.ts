import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayEntry, Fast } from '../../day/dayEntry';
import type { MenaionDay } from '../calendarStyle';
import { getHighestFeastSign } from '../commemoration';
import type { DayFacts } from '../dayFacts';
import { getFastSeason, ONE_DAY_FASTS } from '../fastSeason';
import type { FastSeasonId } from '../fastSeason';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import {
  isInMenaionRange,
  isInMovableRange,
  isWednesdayOrFriday,
  isWeekend,
  shiftLiturgicalDate,
} from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { YEAR_OVERRIDES } from './yearOverrides';

/** The calendar does not distinguish days with and without oil. `note` is what it prints. */
const DIETS = {
  unrestricted: { fast: 'none', note: null },
  fastFree: { fast: 'none', note: 'Harți.' },
  dairy: { fast: 'dairy', note: 'Dezlegare la brânză, lapte, ouă și pește.' },
  fish: { fast: 'fish', note: 'Dezlegare la pește.' },
  fast: { fast: 'fast', note: null },
  oneDayFast: { fast: 'fast', note: 'Post, în orice zi a săptămânii ar cădea.' },
  strict: { fast: 'strict', note: null },
} satisfies Record<string, { fast: Fast; note: string | null }>;

type Diet = keyof typeof DIETS;

/** In the genitive, after „Postul” or „Postului”. */
const LONG_FAST_NAMES: Partial<Record<FastSeasonId, string>> = {
  greatLent: 'Sfintelor Paști',
  apostlesFast: 'Sf. Ap. Petru și Pavel',
  dormitionFast: 'Adormirii Maicii Domnului',
  nativityFast: 'Nașterii Domnului',
};

/** A fast starts on its eve when that is a Wednesday or a Friday. */
const FASTS_BY_EVE: Partial<Record<MenaionDay, FastSeasonId>> = {
  '07-31': 'dormitionFast',
  '11-14': 'nativityFast',
};
/** Bartholomew and Barnabas, Jude and the Conception of the Theotokos have the dispensation of a day with a sign. */
const UNSIGNED_FISH_DAYS: MenaionDay[] = ['06-11', '06-19', '12-09'];
const SYNAXIS_OF_APOSTLES = '06-30';
const STRICT_DAYS: number[] = [MOVABLE_DAY.cleanMonday, MOVABLE_DAY.cleanMonday + 1, MOVABLE_DAY.greatFriday];

function getSeason(date: LiturgicalDate): FastSeasonId | null {
  return (isWednesdayOrFriday(date) ? FASTS_BY_EVE[date.menaionDay] : null) ?? getFastSeason(date);
}

/** The Apostles' Fast, and the Nativity Fast from the Entry to the forefeast. */
function getMildFastDiet(date: LiturgicalDate, feastSign: number): Diet {
  const isFeast = feastSign >= FEAST_SIGN.polyeleos || UNSIGNED_FISH_DAYS.includes(date.menaionDay);
  const allowsFish =
    isWeekend(date) || feastSign >= FEAST_SIGN.great || (isFeast && !isWednesdayOrFriday(date));
  return allowsFish ? 'fish' : 'fast';
}

function getOrdinaryDiet(date: LiturgicalDate, feastSign: number): Diet {
  if (ONE_DAY_FASTS.some(({ menaionDay }) => menaionDay === date.menaionDay)) return 'oneDayFast';
  if (!isWednesdayOrFriday(date)) return 'unrestricted';
  if (date.menaionDay === GREAT_FEAST_DAY.theophany) return 'fastFree';
  const allowsFish =
    feastSign >= FEAST_SIGN.great ||
    date.menaionDay === SYNAXIS_OF_APOSTLES ||
    isInMovableRange(date, MOVABLE_DAY.thomasSunday, MOVABLE_DAY.pentecost);
  return allowsFish ? 'fish' : 'fast';
}

function getDiet(date: LiturgicalDate, feastSign: number): Diet {
  const isOneOfTwelveFeasts = feastSign === FEAST_SIGN.twelveGreat;
  switch (getSeason(date)) {
    case null:
      return getOrdinaryDiet(date, feastSign);
    case 'greatLent':
      if (STRICT_DAYS.includes(date.paschaOffset)) return 'strict';
      return isOneOfTwelveFeasts && date.paschaOffset <= MOVABLE_DAY.palmSunday ? 'fish' : 'fast';
    case 'apostlesFast':
      return getMildFastDiet(date, feastSign);
    case 'dormitionFast':
      return isOneOfTwelveFeasts ? 'fish' : 'fast';
    case 'nativityFast':
      return isInMenaionRange(date, '11-21', '12-19') ? getMildFastDiet(date, feastSign) : 'fast';
    case 'cheesefareWeek':
      return 'dairy';
    default:
      return isWednesdayOrFriday(date) ? 'fastFree' : 'unrestricted';
  }
}

function findLongFastName(date: LiturgicalDate): string | undefined {
  const season = getSeason(date);
  return season ? LONG_FAST_NAMES[season] : undefined;
}

/** Names a long fast on each of its days and on the day before it. */
function getSeasonNote(date: LiturgicalDate): string | null {
  const name = findLongFastName(date);
  if (name) {
    return findLongFastName(shiftLiturgicalDate(date, -1))
      ? `Postul ${name}.`
      : `Începutul Postului ${name}.`;
  }
  const nextName = findLongFastName(shiftLiturgicalDate(date, 1));
  return nextName ? `Lăsatul secului pentru Postul ${nextName}.` : null;
}

export function getFastRule(date: LiturgicalDate, facts: DayFacts): Pick<DayEntry, 'fast' | 'fastNote'> {
  const diet = YEAR_OVERRIDES[facts.date]?.allowsFish
    ? 'fish'
    : getDiet(date, getHighestFeastSign(facts.commemorations));
  const { fast, note } = DIETS[diet];
  return { fast, fastNote: [getSeasonNote(date), note].filter(Boolean).join(' ') || null };
}
