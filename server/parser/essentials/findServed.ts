import type { Commemoration, CommemorationKind } from '../../../src/core/calendar/commemoration';
import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { normalizeWording } from '../markup/normalizeWording';
import { createUnlinkedCommemoration } from './listCommemorations';
import type { DayCommemorations, ListedCommemoration } from './listCommemorations';
import { parseDeclaration } from './parseDeclaration';
import { listNameStems, listSubjects } from './saintNames';

export interface ServedCommemoration extends Commemoration {
  /** How the rank paragraph names it; null when only the computed calendar serves it. */
  mentionText: string | null;
}

/** These are sung in every order, and a rank paragraph calls them «праздника» or «Триоди», if anything. */
const CYCLE_KINDS: CommemorationKind[] = [
  'feast',
  'forefeast',
  'afterfeast',
  'leavetaking',
  'sunday',
  'saturday',
  'memorial',
];

/** Of equal matches the earliest wins, so the header's saint precedes a namesake. */
function findMentioned(text: string, candidates: ListedCommemoration[]): ListedCommemoration | null {
  const nameStems = listNameStems(text);
  const [subject] = listSubjects(text);
  let best: { candidate: ListedCommemoration | null; score: number } = { candidate: null, score: 0 };
  if (nameStems.length === 0 && !subject) return null;

  for (const candidate of candidates) {
    const name = normalizeWording(candidate.printedName);
    const candidateStems = listNameStems(name);
    if (nameStems[0] !== undefined && !candidateStems.includes(nameStems[0])) continue;
    const hasSubject = subject !== undefined && listSubjects(name).includes(subject);
    const score = nameStems.filter((stem) => candidateStems.includes(stem)).length + Number(hasSubject);
    if (score > best.score) best = { candidate, score };
  }
  return best.candidate;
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
      findMentioned(text, [...inHeader, ...all]) ??
      (listSubjects(text).length > 0 ? createUnlinkedCommemoration(text, `mention-${index}`) : null);
    if (!commemoration || served.has(commemoration.id)) continue;
    served.set(commemoration.id, {
      ...commemoration,
      feastSign: resolveFeastSign(feastSign, commemoration.feastSign),
      mentionText: text,
    });
  }

  const computed = facts.commemorations
    .filter(({ id }) => facts.servedIds.includes(id) && !served.has(id))
    .map((commemoration) => ({ ...commemoration, mentionText: null }));
  if (served.size === 0) {
    const declaredSign = mentions[0]?.feastSign ?? null;
    return computed.map((item, index) =>
      index === 0 ? { ...item, feastSign: resolveFeastSign(declaredSign, item.feastSign) } : item,
    );
  }
  return [...served.values(), ...computed.filter(({ kind }) => CYCLE_KINDS.includes(kind))].sort(
    (first, second) => second.feastSign - first.feastSign,
  );
}
