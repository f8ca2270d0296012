import { FEAST_SIGN } from '../../day/dayEntry';
import type { Shares } from '../cases/typikonCase';
import { GREAT_FEASTS } from '../greatFeasts';
import type { Hymn, HymnSequence } from '../hymn';
import { listSaintsWithHymn, resolveShares } from '../serviceDay';
import type { ServiceDay, Share } from '../serviceDay';
import type { Canon, PlannedParagraph, RubricId, Step } from '../servicePlan';
import { buildKatavasia } from './katavasia';
import { listCanonKontakia } from './kontakia';
import { branchByDedication, closeSequence, createHymnStep, createMenaionHymn, createRubrics } from './steps';
import { createPrintedTheotokion } from './stichera';

/** Typikon, chapter 20, which also lists the great feasts and their leavetakings. */
const DAYS_WITHOUT_MAGNIFICAT = ['12-26', '01-01', '01-07', '01-30'];
/** Two canons of this many troparia each are both sung with their irmoi. */
const FULL_CANON_COUNT = 8;

function getCanonNumber({ feast, facts }: ServiceDay, share: Share, shares: Share[]): number | undefined {
  const sameSource = shares.filter(({ source }) => source === share.source);
  if (sameSource.length > 1 || share.source === 'octoechos') return sameSource.indexOf(share) + 1;
  if (share.celebration !== feast || feast?.phase !== 'afterfeast' || !feast.greatFeastId) return undefined;
  const { firstCanonDay } = GREAT_FEASTS[feast.greatFeastId];
  return firstCanonDay && ((facts.menaionDate.day + firstCanonDay) % 2) + 1;
}

function createCanonsStep(day: ServiceDay, roleShares: Shares): Step {
  const shares = resolveShares(day, roleShares);
  const hasIrmoiThroughout = shares.every(({ count }) => count === FULL_CANON_COUNT);
  const canons = shares.map((share, index): Canon => {
    const number = getCanonNumber(day, share, shares);
    const tone = number === 2 ? undefined : share.celebration?.book.canon?.tone;
    return {
      source: share.source,
      number,
      tone,
      hasIrmos: index === 0 || hasIrmoiThroughout,
      count: share.count,
    };
  });
  return { type: 'canons', canons };
}

export function listCanonParagraphs(day: ServiceDay): PlannedParagraph[] {
  const { canons, canonsWithDedication = canons } = day.typikonCase;
  const branches = branchByDedication((dedication) =>
    createCanonsStep(day, dedication === 'saint' ? canons : canonsWithDedication),
  );
  const citation =
    day.feast || day.isSunday || day.citation.chapter === 48 ? undefined : ({ chapter: 11 } as const);
  if (branches.length > 1) return [{ steps: [{ type: 'heading', id: 'canons' }], citation }, ...branches];
  return branches.map((branch) => ({ ...branch, citation }));
}

/** A hymn that stands alone before "Glory, both now" is sung twice on a festive day. */
function closeFestiveSequence(day: ServiceDay, hymns: Hymn[], bothNow: Hymn): HymnSequence {
  const isDoubled = hymns.length === 1 && day.rank >= FEAST_SIGN.doxology;
  return closeSequence(isDoubled ? hymns.map((hymn) => ({ ...hymn, repeatCount: 2 })) : hymns, bothNow);
}

export function buildAfterThirdOde(day: ServiceDay, kontakia: Hymn[]): Step {
  const { feast } = day;
  const saintsWithCanon = resolveShares(day, day.typikonCase.canons).map(({ celebration }) => celebration);
  const saintHymns = day.saints
    .filter((saint) => saintsWithCanon.includes(saint))
    .map((saint) =>
      createMenaionHymn(saint.book.hasHypakoe ? 'hypakoe' : 'sessionalHymn', saint, saint.book.sessionalHymn),
    );
  const closingHymn = feast
    ? createMenaionHymn(feast.book.hasHypakoe ? 'hypakoe' : 'sessionalHymn', feast, feast.book.sessionalHymn)
    : createPrintedTheotokion(day, 'menaion');
  const ownHymns = saintHymns.length > 0 ? saintHymns : [closingHymn];
  if (ownHymns.every(({ kind }) => kind === 'hypakoe'))
    return createHymnStep('afterThirdOde', ...kontakia, ...ownHymns);
  const sequence =
    saintHymns.length > 0
      ? closeFestiveSequence(day, ownHymns, closingHymn)
      : closeSequence(ownHymns, closingHymn);
  return { type: 'hymns', slot: 'afterThirdOde', ...sequence, hymns: [...kontakia, ...sequence.hymns] };
}

function hasMagnificat({ isSunday, feast, menaionDay }: ServiceDay): boolean {
  if (isSunday) return true;
  return (
    feast?.phase !== 'feast' &&
    feast?.phase !== 'leavetaking' &&
    !DAYS_WITHOUT_MAGNIFICAT.includes(menaionDay)
  );
}

/** Typikon, chapter 16. */
function buildExapostilaria(day: ServiceDay): HymnSequence {
  const saintHymns = listSaintsWithHymn(day, ({ book }) => book.hasExapostilarion !== false).map(
    ({ source, book, rank }): Hymn => ({
      kind: 'exapostilarion',
      source,
      isUncertain: !book.hasExapostilarion && rank === FEAST_SIGN.none,
    }),
  );
  const festalHymn: Hymn | null = day.feast && { kind: 'exapostilarion', source: day.feast.source };
  if (day.isSunday) {
    const gospelNumber = day.facts.resurrectionGospel ?? undefined;
    const resurrection: Hymn = { kind: 'exapostilarion', source: 'resurrection', gospelNumber };
    return closeSequence(
      [resurrection, ...saintHymns],
      festalHymn ?? { ...resurrection, kind: 'theotokion' },
    );
  }
  if (festalHymn) {
    return saintHymns.length > 0
      ? closeFestiveSequence(day, saintHymns, festalHymn)
      : closeSequence([festalHymn], festalHymn);
  }
  const theotokion = createPrintedTheotokion(
    day,
    saintHymns.length > 0 && !day.isSaturday ? 'menaion' : 'octoechos',
  );
  if (day.hasGreatDoxology)
    return closeFestiveSequence(day, saintHymns, { ...theotokion, source: 'menaion' });
  const octoechos: Hymn = { kind: 'exapostilarion', source: 'octoechos' };
  return closeSequence(day.isSaturday ? [...saintHymns, octoechos] : [octoechos, ...saintHymns], theotokion);
}

function getAfterNinthOdeRubric(day: ServiceDay): RubricId {
  if (day.isSunday) return 'holyIsTheLord';
  return day.feast || day.hasGreatDoxology ? 'noItIsTrulyMeetAfterCanon' : 'itIsTrulyMeetAfterCanon';
}

/** From the canons to the exapostilaria. */
export function buildCanon(day: ServiceDay): PlannedParagraph[] {
  const { afterThirdOde, afterSixthOde } = listCanonKontakia(day);
  return [
    ...listCanonParagraphs(day),
    buildKatavasia(day),
    { steps: [buildAfterThirdOde(day, afterThirdOde)] },
    {
      steps: [
        createHymnStep('afterSixthOde', afterSixthOde),
        ...(day.usage.hasSynaxarion ? createRubrics('synaxarion') : []),
      ],
    },
    hasMagnificat(day)
      ? { steps: createRubrics('magnificat') }
      : { steps: createRubrics('festalRefrains'), citation: { chapter: 20 } },
    { steps: [...createRubrics(getAfterNinthOdeRubric(day)), { type: 'hymns', ...buildExapostilaria(day) }] },
  ];
}
