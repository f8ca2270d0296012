import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import type { Hymn, HymnSequence } from '../hymn';
import type { ServiceDay } from '../serviceDay';
import {
  abbreviateHymn,
  closeSequence,
  createFixedHymn,
  createMenaionHymn,
  getWeekTone,
  selectByTone,
} from './steps';
import { isDayOfTheCross } from './stichera';

type Position = 'vespers' | 'godIsTheLord' | 'endOfMatins';

export function createTroparion(celebration: Celebration): Hymn {
  return createMenaionHymn('troparion', celebration, celebration.book.troparion);
}

export function createResurrectionTroparion(day: ServiceDay): Hymn {
  return { kind: 'troparion', source: 'resurrection', tone: getWeekTone(day) };
}

/** When nothing else would be sung, a saint without a troparion takes the common one of that class of saints. */
export function listSaintTroparia({ saints, feast, isSunday }: ServiceDay): Hymn[] {
  const withTroparion = saints.filter(({ book }) => book.troparion !== null);
  const needsCommonTroparion = withTroparion.length === 0 && !feast && !isSunday;
  return (needsCommonTroparion ? saints.slice(0, 1) : withTroparion).map(createTroparion);
}

/** The celebration whose troparion is sung at "Both now" instead of a theotokion. */
function findClosingCelebration({ feast, saints }: ServiceDay): Celebration | undefined {
  return feast ?? saints.find(({ book }) => book.closesTroparia);
}

function listTropariaBeforeClosing(day: ServiceDay): Hymn[] {
  const saintTroparia = listSaintTroparia(day).filter(
    ({ source }) => source !== findClosingCelebration(day)?.source,
  );
  return day.isSunday ? [createResurrectionTroparion(day), ...saintTroparia] : saintTroparia;
}

/** Typikon, chapters 52 and 57; on Saturday, chapters 12 and 15. */
function createClosingHymn(day: ServiceDay, position: Position, troparia: Hymn[]): Hymn {
  const celebration = findClosingCelebration(day);
  if (celebration) return createTroparion(celebration);
  const takesWeekTone = day.isSaturday && (position === 'vespers' || day.hasGreatDoxology);
  const tone = takesWeekTone ? getWeekTone(day) : troparia.at(-1)?.tone;
  if (day.hasGreatDoxology || (day.isSaturday && position !== 'endOfMatins')) {
    return { kind: 'theotokion', source: 'resurrection', ...selectByTone('dismissalTheotokion', tone) };
  }
  const kind = isDayOfTheCross(day) ? 'dailyStavrotheotokion' : 'dailyTheotokion';
  if (typeof tone !== 'number') return { kind, tone: 'preceding' };
  const id = position === 'endOfMatins' ? 'closing' : 'opening';
  return { kind, tone, text: { table: 'dailyTheotokion', id, tone, weekday: day.facts.weekday } };
}

export function buildDismissalTroparia(day: ServiceDay, position: 'vespers' | 'endOfMatins'): HymnSequence {
  const troparia = listTropariaBeforeClosing(day);
  const closingHymn = createClosingHymn(day, position, troparia);
  return troparia.length === 0
    ? { hymns: [{ ...closingHymn, repeatCount: 1 }] }
    : closeSequence(troparia, closingHymn);
}

/** The troparion of the resurrection or of the feast, and then those of the saints. */
function listOpeningTroparia(day: ServiceDay): Hymn[] {
  const troparia = listTropariaBeforeClosing(day);
  return day.feast && !day.isSunday ? [createTroparion(day.feast), ...troparia] : troparia;
}

export function buildGodIsTheLordTroparia(day: ServiceDay): HymnSequence {
  const troparia = listOpeningTroparia(day).map((troparion, index, { length }): Hymn =>
    index === 0 && length <= 2 ? { ...troparion, repeatCount: 2 } : troparion,
  );
  const closingHymn = createClosingHymn(day, 'godIsTheLord', troparia);
  return closeSequence(troparia, day.feast && !day.isSunday ? abbreviateHymn(closingHymn) : closingHymn);
}

/** The three troparia at the blessing of loaves: Typikon, chapters 2, 3 and 15. */
export function buildVigilTroparia({
  feast,
  saints,
  isSunday,
  isGreatFeast,
  typikonCase,
}: ServiceDay): HymnSequence {
  if (feast && (isGreatFeast || (feast.phase === 'lesser' && feast.subject === 'theotokos'))) {
    return { hymns: [{ ...createTroparion(feast), repeatCount: 3 }] };
  }
  const rejoiceVirgin = createFixedHymn('rejoiceVirgin');
  const saint = typikonCase.principal ? saints[0] : saints.find(({ rank }) => rank >= FEAST_SIGN.vigil);
  const celebration = saint ?? feast;
  if (!celebration) return { hymns: [{ ...rejoiceVirgin, repeatCount: 3 }] };

  const troparion = createTroparion(celebration);
  const [first, second] = isSunday
    ? [rejoiceVirgin, troparion]
    : [troparion, saint && feast ? createTroparion(feast) : rejoiceVirgin];
  return {
    hymns: [
      { ...first, repeatCount: 2 },
      { ...second, repeatCount: 1 },
    ],
  };
}
