import type { AppointedReading } from '../../calendar/dayFacts';
import type { ServiceKind } from '../../day/dayEntry';
import { DEDICATIONS } from '../../settings/settings';
import type { Dedication } from '../../settings/settings';
import { hasOwnService } from '../celebration';
import type { Celebration } from '../celebration';
import type { FixedTextId, Hymn, HymnKind, HymnSequence, Source, ToneTextId } from '../hymn';
import type { HymnFacts } from '../menaion';
import type { ServiceDay } from '../serviceDay';
import type { HymnSlot, PlannedParagraph, RubricId, Step } from '../servicePlan';

export function createRubrics(...ids: RubricId[]): Step[] {
  return ids.map((id) => ({ type: 'rubric', id }));
}

export function createHymnStep(slot: HymnSlot | undefined, ...hymns: Hymn[]): Step {
  return { type: 'hymns', slot, hymns };
}

export function createFixedHymn(id: FixedTextId): Hymn {
  return { text: { table: 'fixed', id } };
}

export function createMenaionHymn(kind: HymnKind, { source }: Celebration, facts?: HymnFacts | null): Hymn {
  return { kind, source, tone: facts?.tone ?? 'unknown', incipit: facts?.incipit };
}

export function getWeekTone({ facts }: ServiceDay): number | 'unknown' {
  return facts.tone ?? 'unknown';
}

/** The tone and opening words of a hymn that the Octoechos has in each of the eight tones. */
export function selectByTone(id: ToneTextId, tone: Hymn['tone']): Hymn {
  return typeof tone === 'number' ? { tone, text: { table: 'tone', id, tone } } : { tone: 'preceding' };
}

/** For a hymn whose tone and opening words were given earlier in the day. */
export function abbreviateHymn({ kind, source, isUncertain }: Hymn): Hymn {
  return { kind, source, isUncertain };
}

/** Sings the last of several `hymns` at "Glory". */
export function closeSequence(hymns: Hymn[], bothNow?: Hymn): HymnSequence {
  if (hymns.length < 2) return { hymns, bothNow };
  return { hymns: hymns.slice(0, -1), glory: hymns.at(-1), bothNow };
}

/** One paragraph for each distinct result of `createStep`; a single one carries no dedications. */
export function branchByDedication(createStep: (dedication: Dedication) => Step): PlannedParagraph[] {
  const branches = new Map<string, { steps: Step[]; dedications: Dedication[] }>();
  for (const dedication of DEDICATIONS) {
    const step = createStep(dedication);
    const key = JSON.stringify(step);
    branches.set(key, {
      steps: [step],
      dedications: [...(branches.get(key)?.dedications ?? []), dedication],
    });
  }
  return [...branches.values()].map((branch) => (branches.size === 1 ? { steps: branch.steps } : branch));
}

/** The calendar's readings at `service`, without those of commemorations that this order does not serve. */
export function listReadings({ facts }: ServiceDay, service: ServiceKind): AppointedReading[] {
  const unserved = facts.commemorations.filter(
    (commemoration) => hasOwnService(commemoration) && !facts.servedIds.includes(commemoration.id),
  );
  return facts.readings.filter(
    (reading) => reading.service === service && !unserved.some(({ id }) => id === reading.commemorationId),
  );
}

/** The references are given only when the calendar has exactly the `count` that the Typikon appoints. */
export function createParemiasStep(day: ServiceDay, source: Source, count: number): Step {
  const readings = listReadings(day, 'vespers').filter(({ kind }) => kind !== 'gospel');
  const paremias =
    readings.length > count ? readings.filter(({ kind }) => kind === 'oldTestament') : readings;
  return { type: 'paremias', source, count, readings: paremias.length === count ? paremias : [] };
}
