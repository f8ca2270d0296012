import { THURSDAY, TUESDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayEntry, Fast } from '../../day/dayEntry';
import { getFastSeason } from '../fastSeason';
import type { FastSeasonId } from '../fastSeason';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { isInMovableRange, isWednesdayOrFriday, isWeekend, shiftLiturgicalDate } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { isGreatCanonDay } from '../liturgyType';
import { MOVABLE_DAY } from '../movableDays';

const DIETS = {
  unrestricted: { fast: 'none', note: null },
  dairy: { fast: 'dairy', note: 'Исключается только мясо.' },
  fish: { fast: 'fish', note: null },
  caviar: { fast: 'fast', note: 'Разрешается рыбная икра.' },
  oil: { fast: 'fast', note: null },
  cookedWithoutOil: { fast: 'strict', note: 'По монастырскому уставу — горячая пища без масла.' },
  dryFood: { fast: 'strict', note: 'По монастырскому уставу — сухоядение.' },
  abstinence: { fast: 'strict', note: 'По монастырскому уставу трапеза не положена.' },
} satisfies Record<string, { fast: Fast; note: string | null }>;

type Diet = keyof typeof DIETS;

const SEASON_NOTES: Record<FastSeasonId, string> = {
  greatLent: 'Великий пост.',
  apostlesFast: 'Петров пост.',
  dormitionFast: 'Успенский пост.',
  nativityFast: 'Рождественский пост.',
  christmastide: 'Святки.',
  publicanWeek: 'Сплошная седмица.',
  cheesefareWeek: 'Сырная седмица.',
  brightWeek: 'Сплошная седмица.',
  trinityWeek: 'Сплошная седмица.',
};

function isTuesdayOrThursday({ weekday }: LiturgicalDate): boolean {
  return weekday === TUESDAY || weekday === THURSDAY;
}

/** Typikon, chapters 32 and 49. */
function getLentenDiet(date: LiturgicalDate, feastSign: number): Diet {
  const { paschaOffset } = date;
  const isGreatFeast = feastSign === FEAST_SIGN.twelveGreat;
  if (paschaOffset === MOVABLE_DAY.cleanMonday) return 'abstinence';
  if (paschaOffset === MOVABLE_DAY.greatFriday) return isGreatFeast ? 'dryFood' : 'abstinence';
  if (paschaOffset === MOVABLE_DAY.greatSaturday) return 'dryFood';
  if (isGreatFeast && paschaOffset <= MOVABLE_DAY.palmSunday) return 'fish';
  if (paschaOffset === MOVABLE_DAY.lazarusSaturday) return 'caviar';
  const allowsOil =
    isWeekend(date) ||
    feastSign >= FEAST_SIGN.polyeleos ||
    paschaOffset === MOVABLE_DAY.greatThursday ||
    isGreatCanonDay(date) ||
    isGreatCanonDay(shiftLiturgicalDate(date, 1));
  return allowsOil ? 'oil' : 'dryFood';
}

/** Typikon, chapter 33. */
function getApostlesFastDiet(date: LiturgicalDate, feastSign: number): Diet {
  if (isWeekend(date) || feastSign >= FEAST_SIGN.great) return 'fish';
  if (feastSign >= FEAST_SIGN.doxology) return isWednesdayOrFriday(date) ? 'oil' : 'fish';
  return isTuesdayOrThursday(date) ? 'oil' : 'dryFood';
}

/** The rule of the Dormition Fast, which also holds in the forefeast of the Nativity. */
function getFishlessFastDiet(date: LiturgicalDate): Diet {
  if (isWeekend(date)) return 'oil';
  return isTuesdayOrThursday(date) ? 'cookedWithoutOil' : 'dryFood';
}

function getNativityFastDiet(date: LiturgicalDate, feastSign: number): Diet {
  if (date.menaionDay === '12-24') return 'oil';
  if (date.menaionDay >= '12-20') return getFishlessFastDiet(date);
  if (isWeekend(date) || feastSign >= FEAST_SIGN.great) return 'fish';
  if (feastSign >= FEAST_SIGN.polyeleos) return isTuesdayOrThursday(date) ? 'fish' : 'oil';
  return isTuesdayOrThursday(date) ? 'oil' : 'cookedWithoutOil';
}

function getOrdinaryDiet(date: LiturgicalDate, feastSign: number): Diet {
  const { menaionDay, paschaOffset } = date;
  if (menaionDay === '01-05') return isWeekend(date) ? 'oil' : 'dryFood';
  if (menaionDay === GREAT_FEAST_DAY.beheading || menaionDay === GREAT_FEAST_DAY.exaltation) return 'oil';
  if (menaionDay === GREAT_FEAST_DAY.theophany || !isWednesdayOrFriday(date)) return 'unrestricted';
  // By Russian custom fish is allowed from Theophany to Meatfare, as it is from Pascha to Pentecost.
  const allowsFish =
    feastSign >= FEAST_SIGN.great ||
    (paschaOffset < MOVABLE_DAY.meatfareSunday && menaionDay < '03-01') ||
    isInMovableRange(date, MOVABLE_DAY.thomasSunday, MOVABLE_DAY.pentecost);
  return allowsFish ? 'fish' : 'oil';
}

/** The highest feast sign among the served commemorations of a day, and among all of them. */
interface DaySigns {
  servedSign: number;
  listedSign: number;
}

function getDiet(
  date: LiturgicalDate,
  season: FastSeasonId | null,
  { servedSign, listedSign }: DaySigns,
): Diet {
  switch (season) {
    case null:
      return getOrdinaryDiet(date, servedSign);
    case 'greatLent':
      return getLentenDiet(date, servedSign);
    case 'apostlesFast':
      return getApostlesFastDiet(date, listedSign);
    case 'dormitionFast':
      return servedSign === FEAST_SIGN.twelveGreat ? 'fish' : getFishlessFastDiet(date);
    case 'nativityFast':
      return getNativityFastDiet(date, listedSign);
    case 'cheesefareWeek':
      return 'dairy';
    default:
      return 'unrestricted';
  }
}

export function getFastRule(date: LiturgicalDate, signs: DaySigns): Pick<DayEntry, 'fast' | 'fastNote'> {
  const season = getFastSeason(date);
  const { fast, note } = DIETS[getDiet(date, season, signs)];
  const fastNote = [season && SEASON_NOTES[season], note].filter(Boolean).join(' ');
  return { fast, fastNote: fastNote || null };
}
