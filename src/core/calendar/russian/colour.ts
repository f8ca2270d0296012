import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Colour } from '../../day/dayEntry';
import type { Subject } from '../commemoration';
import type { DayFacts, FixedFeastId } from '../dayFacts';
import { MOVABLE_DAY } from '../movableDays';
import { resolveColour } from '../vestmentColour';
import type { ColourSource, SeasonColour } from '../vestmentColour';

const SUBJECT_COLOURS: Partial<Record<Subject, Colour>> = {
  cross: 'violet',
  theotokos: 'blue',
  angel: 'white',
  forerunner: 'white',
  departed: 'white',
  prophet: 'gold',
  apostle: 'gold',
  equalToApostles: 'gold',
  hierarch: 'gold',
  hieroconfessor: 'gold',
  unmercenary: 'gold',
  rightBelieving: 'gold',
  righteous: 'gold',
  greatMartyr: 'red',
  martyr: 'red',
  hieromartyr: 'red',
  monasticMartyr: 'red',
  passionBearer: 'red',
  confessor: 'red',
  monastic: 'green',
  foolForChrist: 'green',
};

const FESTAL_COLOURS: Record<FixedFeastId, Colour> = {
  nativityOfTheotokos: 'blue',
  exaltation: 'violet',
  entryOfTheotokos: 'blue',
  nativity: 'white',
  theophany: 'white',
  meeting: 'blue',
  annunciation: 'blue',
  transfiguration: 'white',
  dormition: 'blue',
};

const MOVABLE_DAY_COLOURS: Partial<Record<number, Colour>> = {
  [MOVABLE_DAY.meatfareSaturday]: 'white',
  [MOVABLE_DAY.akathistSaturday]: 'blue',
  [MOVABLE_DAY.lazarusSaturday]: 'white',
  [MOVABLE_DAY.palmSunday]: 'green',
  [MOVABLE_DAY.greatThursday]: 'violet',
  [MOVABLE_DAY.greatSaturday]: 'white',
};

const COLOUR_NOTES: Partial<Record<number, string>> = {
  [MOVABLE_DAY.cheesefareSunday]: 'На вечерне после великого прокимна облачения меняют на чёрные.',
  [MOVABLE_DAY.greatSaturday]: 'Чёрные облачения меняют на белые на Литургии, перед чтением Евангелия.',
  [MOVABLE_DAY.pascha]: 'Полунощницу и начало утрени служат в белых облачениях.',
};

const BEHEADING_OF_FORERUNNER = { month: 8, day: 29 };

function getMovableCycleColour({ paschaOffset, weekday }: DayFacts, served: ColourSource[]): Colour | null {
  const dayColour = MOVABLE_DAY_COLOURS[paschaOffset];
  if (dayColour) return dayColour;
  if (paschaOffset < MOVABLE_DAY.cleanMonday || paschaOffset > MOVABLE_DAY.leavetakingOfPentecost)
    return null;
  if (paschaOffset >= MOVABLE_DAY.pentecost) return 'green';
  if (paschaOffset >= MOVABLE_DAY.ascension) return 'white';
  if (paschaOffset >= MOVABLE_DAY.pascha) return 'red';
  const isFestal =
    weekday === SATURDAY ||
    weekday === SUNDAY ||
    served.some(({ feastSign }) => feastSign >= FEAST_SIGN.polyeleos);
  return isFestal ? 'violet' : 'black';
}

/** A forefeast has no colour of its own, but white is worn from the Eve of the Nativity until Theophany. */
function getFestalColour({ festalPeriod, menaionDate }: DayFacts): Colour | null {
  if (!festalPeriod) return menaionDate.month === 1 && menaionDate.day === 1 ? 'white' : null;
  const { feast, phase } = festalPeriod;
  const hasColour =
    phase !== 'forefeast' || feast === 'theophany' || (feast === 'nativity' && menaionDate.day === 24);
  return hasColour ? FESTAL_COLOURS[feast] : null;
}

function getSeasonColour(facts: DayFacts, served: ColourSource[]): SeasonColour | null {
  const { month, day } = facts.menaionDate;
  const isBeheading = month === BEHEADING_OF_FORERUNNER.month && day === BEHEADING_OF_FORERUNNER.day;
  if (isBeheading || facts.paschaOffset === MOVABLE_DAY.pascha)
    return { colour: 'red', minFeastSign: Infinity };

  const colour = getMovableCycleColour(facts, served) ?? getFestalColour(facts);
  if (colour) return { colour, minFeastSign: FEAST_SIGN.twelveGreat };
  return facts.weekday === SUNDAY ? { colour: 'gold', minFeastSign: FEAST_SIGN.vigil } : null;
}

/** The customary Moscow colour of the day of `facts` when the service is sung to `served`. */
export function getRussianColour(facts: DayFacts, served: ColourSource[]): Colour {
  return resolveColour(served, getSeasonColour(facts, served), SUBJECT_COLOURS);
}

export function getColourNote({ paschaOffset }: DayFacts): string | null {
  return COLOUR_NOTES[paschaOffset] ?? null;
}
