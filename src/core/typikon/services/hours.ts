import { FEAST_SIGN } from '../../day/dayEntry';
import type { Hymn } from '../hymn';
import { listAllCelebrations } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { PlannedService, Step } from '../servicePlan';
import { createKontakion, hasKontakion, hasResurrectionKontakion, listCanonKontakia } from './kontakia';
import { abbreviateHymn, closeSequence, createHymnStep } from './steps';
import { createResurrectionTroparion, createTroparion, listSaintTroparia } from './troparia';

function listSources(hymns: Hymn[]) {
  return hymns.flatMap(({ source }) => source ?? []);
}

/** An Hour has two troparia at most, so the second and later ones alternate at "Glory". */
function listTroparionSteps(day: ServiceDay): Step[] {
  const troparia = [
    ...(day.isSunday ? [createResurrectionTroparion(day)] : []),
    ...(day.feast ? [createTroparion(day.feast)] : []),
    ...listSaintTroparia(day),
  ].map(abbreviateHymn);
  if (troparia.length <= 2) return [{ type: 'hymns', ...closeSequence(troparia) }];
  return [
    createHymnStep(undefined, ...troparia.slice(0, 1)),
    { type: 'sources', id: 'alternatingTroparia', sources: listSources(troparia.slice(1)) },
  ];
}

/** Beside the resurrection or a feast, only a saint with the Great Doxology or more has a kontakion at the Hours. */
function listKontakia(day: ServiceDay): Hymn[] {
  const lowestRank = day.isSunday || day.feast ? FEAST_SIGN.doxology : FEAST_SIGN.none;
  const kontakia = listAllCelebrations(day)
    .filter(
      (celebration) =>
        hasKontakion(celebration) && (celebration === day.feast || celebration.rank >= lowestRank),
    )
    .map((celebration) => createKontakion(day, celebration));
  if (hasResurrectionKontakion(day)) return [{ source: 'resurrection' }, ...kontakia];
  return kontakia.length > 0 ? kontakia : [listCanonKontakia(day).afterSixthOde];
}

export function buildHours(day: ServiceDay): PlannedService {
  const kontakia = listKontakia(day).map((hymn): Hymn => ({ ...abbreviateHymn(hymn), kind: 'kontakion' }));
  const kontakionStep: Step =
    kontakia.length > 1
      ? { type: 'sources', id: 'alternatingKontakia', sources: listSources(kontakia) }
      : createHymnStep(undefined, ...kontakia);
  return { id: 'hours', paragraphs: [{ steps: [...listTroparionSteps(day), kontakionStep] }] };
}
