import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import type { Hymn } from '../hymn';
import { listAllCelebrations } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import { createMenaionHymn, getWeekTone } from './steps';

const DECEMBER = 12;

export function hasKontakion({ book }: Celebration): boolean {
  return book.kontakion !== null;
}

/** A feast and a ranked saint always have a kontakion; a saint without a sign may have none. */
export function createKontakion(day: ServiceDay, celebration: Celebration): Hymn {
  const { kontakion } = celebration.book;
  const isUncertain = !kontakion && celebration !== day.feast && celebration.rank === FEAST_SIGN.none;
  return { ...createMenaionHymn('kontakion', celebration, kontakion), isUncertain };
}

/** It is omitted on the three Sundays around the Nativity (Typikon, chapter 48, 11 to 26 December). */
export function hasResurrectionKontakion({ isSunday, typikonCase, facts }: ServiceDay): boolean {
  return isSunday && !(typikonCase.principal && facts.menaionDate.month === DECEMBER);
}

/** The celebration whose kontakion follows ode 6; undefined when that of the resurrection does. */
function findPrincipal(day: ServiceDay): Celebration | undefined {
  const { feast, saints, typikonCase } = day;
  if (typikonCase.principal === 'saint') return saints[0];
  if (day.isSunday && !typikonCase.principal) return undefined;
  const isOutrankedBySaint =
    feast?.rank === FEAST_SIGN.none &&
    saints.some((saint) => saint.rank > FEAST_SIGN.none && hasKontakion(saint));
  return feast && !isOutrankedBySaint ? feast : (saints.find(hasKontakion) ?? saints[0]);
}

export function listCanonKontakia(day: ServiceDay): { afterThirdOde: Hymn[]; afterSixthOde: Hymn } {
  const createCanonKontakion = (celebration: Celebration): Hymn => {
    const hasIkos =
      celebration.book.hasIkos ?? (celebration === day.feast || celebration.rank >= FEAST_SIGN.doxology);
    return { ...createKontakion(day, celebration), kind: hasIkos ? 'kontakionAndIkos' : 'kontakion' };
  };
  const resurrection: Hymn = { kind: 'kontakionAndIkos', source: 'resurrection', tone: getWeekTone(day) };
  const principal = findPrincipal(day);
  const others = listAllCelebrations(day).filter(
    (celebration) => celebration !== principal && hasKontakion(celebration),
  );
  return {
    afterThirdOde: [
      ...(principal && hasResurrectionKontakion(day) ? [resurrection] : []),
      ...others.map(createCanonKontakion),
    ],
    afterSixthOde: principal ? createCanonKontakion(principal) : resurrection,
  };
}
