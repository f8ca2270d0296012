import type { Commemoration, Subject } from '../../../src/core/calendar/commemoration';
import { listServedCommemorations } from '../../../src/core/calendar/dayFacts';
import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { normalizeWording } from '../markup/normalizeWording';
import { createUnlinkedCommemoration, isCycleCommemoration } from './listCommemorations';
import type { DayCommemorations, ListedCommemoration } from './listCommemorations';
import { parseDeclaration } from './parseDeclaration';
import { listNameStems, listSubjects } from './saintNames';

export interface ServedCommemoration extends Commemoration {
  /** How the rank paragraph names it; null when only the computed calendar serves it. */
  mentionText: string | null;
}

const CYCLE_WORDING = /^(?:\S*праздн|отдани|Недел|суббот|Триод|Октоих|Велик(?:ого|ой) )/i;

interface NameKey {
  stems: string[];
  subjects: Subject[];
  isSynaxis: boolean;
}

function createNameKey(text: string): NameKey {
  return { stems: listNameStems(text), subjects: listSubjects(text), isSynaxis: text.startsWith('Собор') };
}

/** 0 unless the candidate has the mention's first name or, when the mention has no name, its title. */
function scoreCandidate(mention: NameKey, candidate: NameKey): number {
  const [firstStem] = mention.stems;
  const hasSubject = candidate.subjects.some((subject) => subject === mention.subjects[0]);
  if (firstStem === undefined) return Number(hasSubject);
  if (!candidate.stems.includes(firstStem) || (mention.isSynaxis && !candidate.isSynaxis)) return 0;
  const agreements = [
    ...mention.stems.map((stem) => candidate.stems.includes(stem)),
    firstStem === candidate.stems[0],
    mention.isSynaxis === candidate.isSynaxis,
    hasSubject,
  ];
  return agreements.filter(Boolean).length;
}

/** Of equal matches the earliest wins. */
function findMentioned(text: string, candidates: ListedCommemoration[]): ListedCommemoration | undefined {
  const mention = createNameKey(text);
  if (mention.stems.length === 0 && mention.subjects.length === 0) return undefined;
  const scores = candidates.map(({ printedName }) =>
    scoreCandidate(mention, createNameKey(normalizeWording(printedName))),
  );
  return candidates[scores.indexOf(Math.max(1, ...scores))];
}

/** False for «Октоиха», «праздника» and the like. */
function namesCommemoration(text: string): boolean {
  return !CYCLE_WORDING.test(text) && listSubjects(text).length + listNameStems(text).length > 0;
}

/** A great feast's rank paragraph says only «бдение». */
function resolveFeastSign(declaredSign: number | null, computedSign: number): number {
  if (declaredSign === null) return computedSign;
  return declaredSign === FEAST_SIGN.vigil ? Math.max(declaredSign, computedSign) : declaredSign;
}

/**
 * The commemorations that one order serves, each with its declared sign, the highest sign first.
 * When `declaration` names nobody, they are those that the computed calendar serves.
 */
export function findServed(
  declaration: string,
  { all, inHeader }: DayCommemorations,
  facts: DayFacts,
): ServedCommemoration[] {
  const mentions = parseDeclaration(declaration);
  const served = new Map<string, ServedCommemoration>();
  for (const [index, { text, feastSign }] of mentions.entries()) {
    const commemoration =
      findMentioned(text, inHeader) ??
      findMentioned(text, all) ??
      (namesCommemoration(text) ? createUnlinkedCommemoration(text, `mention-${index}`) : null);
    if (!commemoration || served.has(commemoration.id)) continue;
    served.set(commemoration.id, {
      ...commemoration,
      feastSign: resolveFeastSign(feastSign, commemoration.feastSign),
      mentionText: text,
    });
  }

  const computed = listServedCommemorations(facts)
    .filter(({ id }) => !served.has(id))
    .map((item) => ({ ...(inHeader.find(({ id }) => id === item.id) ?? item), mentionText: null }));
  if (served.size === 0) {
    const declaredSign = mentions[0]?.feastSign ?? null;
    return computed.map((item, index) =>
      index === 0 ? { ...item, feastSign: resolveFeastSign(declaredSign, item.feastSign) } : item,
    );
  }
  // A rank paragraph calls the day's own feast «праздника» or «Триоди», if it names it at all.
  const isLeading = (item: Commemoration) =>
    Number(isCycleCommemoration(item) && item.id === facts.servedIds[0]);
  return [...served.values(), ...computed.filter(isCycleCommemoration)].sort(
    (first, second) => second.feastSign - first.feastSign || isLeading(second) - isLeading(first),
  );
}
