import { SATURDAY, SUNDAY } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import type { Colour } from '../day/dayEntry';
import { formatMenaionDay } from './calendarStyle';
import type { Commemoration, Subject } from './commemoration';
import type { DayFacts, FixedFeastId } from './dayFacts';
import { GREAT_FEAST_DAY } from './greatFeastDays';
import { MOVABLE_DAY } from './movableDays';

/** What the colour rule reads of a served commemoration. */
type ColourSource = Pick<Commemoration, 'kind' | 'subject' | 'feastSign'>;

/** The colour of a Sunday, an afterfeast or a season. */
interface SeasonColour {
  colour: Colour;
  /** The lowest sign with which a commemoration has its own colour instead. */
  minFeastSign: number;
}

const DEFAULT_COLOUR = 'gold';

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

function getMovableCycleColour(
  { paschaOffset, weekday }: DayFacts,
  served: ColourSource[],
  paschalColour: Colour,
): Colour | null {
  const dayColour = MOVABLE_DAY_COLOURS[paschaOffset];
  if (dayColour) return dayColour;
  if (paschaOffset < MOVABLE_DAY.cleanMonday || paschaOffset > MOVABLE_DAY.leavetakingOfPentecost)
    return null;
  if (paschaOffset >= MOVABLE_DAY.pentecost) return 'green';
  if (paschaOffset >= MOVABLE_DAY.ascension) return 'white';
  if (paschaOffset >= MOVABLE_DAY.pascha) return paschalColour;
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

function getSeasonColour(
  facts: DayFacts,
  served: ColourSource[],
  paschalColour: Colour,
): SeasonColour | null {
  const isBeheading = formatMenaionDay(facts.menaionDate) === GREAT_FEAST_DAY.beheading;
  if (isBeheading) return { colour: 'red', minFeastSign: Infinity };
  if (facts.paschaOffset === MOVABLE_DAY.pascha) return { colour: paschalColour, minFeastSign: Infinity };

  const colour = getMovableCycleColour(facts, served, paschalColour) ?? getFestalColour(facts);
  if (colour) return { colour, minFeastSign: FEAST_SIGN.twelveGreat };
  if (facts.weekday !== SUNDAY) return null;
  const isNamedSunday = served.some(({ kind }) => kind === 'sunday');
  return { colour: 'gold', minFeastSign: isNamedSunday ? FEAST_SIGN.vigil : FEAST_SIGN.polyeleos };
}

/**
 * The customary colour of the day. Of `served`, the commemoration with the highest sign decides; one whose
 * subject has no colour is ignored. The editions differ only in `paschalColour`, worn until the Ascension.
 */
export function getVestmentColour(facts: DayFacts, served: ColourSource[], paschalColour: Colour): Colour {
  const season = getSeasonColour(facts, served, paschalColour);
  let colour = season?.colour ?? DEFAULT_COLOUR;
  let minFeastSign = season?.minFeastSign ?? 0;
  for (const { subject, feastSign } of served) {
    const subjectColour = SUBJECT_COLOURS[subject];
    if (subjectColour !== undefined && feastSign >= minFeastSign) {
      colour = subjectColour;
      minFeastSign = feastSign + 1;
    }
  }
  return colour;
}
