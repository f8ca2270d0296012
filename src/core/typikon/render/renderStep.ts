import { encode } from 'html-entities';

import { DATE_LINK_ATTRIBUTE } from '../../day/instructionMarkup';
import { formatMonthDay } from '../../i18n/formatDate';
import { formatReference } from '../../scripture/formatReference';
import type { PlannedReading, Step } from '../servicePlan';
import type { PhraseBook } from './phraseBook';
import { renderEnding, renderHymnList } from './renderHymns';

function renderReading({ verseRanges, pericopeNumber, label }: PlannedReading, phrases: PhraseBook): string {
  const remarks = [label && encode(label), pericopeNumber && phrases.formatPericope(pericopeNumber)].filter(
    Boolean,
  );
  const reference = formatReference(verseRanges, phrases.language);
  return remarks.length > 0 ? `${reference} (${remarks.join(', ')})` : reference;
}

/** A label is printed only where it tells one reading from another. */
function appendReadings(lead: string, readings: PlannedReading[], phrases: PhraseBook): string {
  const hasDistinctLabels = readings.some(({ label }) => label !== readings[0]?.label);
  const references = readings.map((reading) =>
    renderReading(hasDistinctLabels ? reading : { ...reading, label: null }, phrases),
  );
  return references.length > 0 ? `${lead}: ${references.join('; ')}` : lead;
}

function renderStichera(step: Extract<Step, { type: 'stichera' }>, phrases: PhraseBook): string {
  const isAlone = step.groups.length === 1;
  const groups = step.groups.map((group) =>
    phrases.formatSticheraGroup(group, group.tones ? phrases.formatTones(group.tones) : '', isAlone),
  );
  const total = step.groups.reduce((sum, { count = 0 }) => sum + count, 0);
  return phrases.formatStichera(step.slot, groups, isAlone || total === 0 ? null : total);
}

/** The clauses of `step`. In a dedication branch the heading above already names the point of the service. */
export function renderStep(step: Step, phrases: PhraseBook, isDedicationBranch: boolean): string[] {
  switch (step.type) {
    case 'rubric':
      return [phrases.rubrics[step.id]];
    case 'heading':
      return [phrases.headings[step.id]];
    case 'kathismata':
      return [phrases.formatKathismata(step.numbers)];
    case 'stichera':
      return [renderStichera(step, phrases), ...renderEnding(step, phrases, 'sticheron')];
    case 'hymns': {
      const label = step.slot && !isDedicationBranch ? `${phrases.hymnSlots[step.slot]} ` : '';
      return [
        label + renderHymnList(step.hymns, phrases),
        ...renderEnding(step, phrases, step.hymns.at(-1)?.kind),
      ];
    }
    case 'sources':
      return [phrases.formatSources(step.id, step.sources)];
    case 'paremias': {
      const lead = phrases.formatParemias(step.source, step.count);
      const isSourceClear = step.readings.length > 0 || step.source === 'menaion';
      return [
        isSourceClear ? appendReadings(lead, step.readings, phrases) : `${lead} (${phrases.seeMenaion})`,
      ];
    }
    case 'resurrectionGospel':
      return [appendReadings(phrases.formatResurrectionGospel(step.number), step.readings, phrases)];
    case 'readings':
      return [appendReadings(phrases.readings[step.kind], step.readings, phrases)];
    case 'canons':
      return [phrases.formatCanons(step.canons, isDedicationBranch)];
    case 'beatitudes':
      return [phrases.formatBeatitudes(step.groups)];
    case 'royalHour':
      return [appendReadings(phrases.formatRoyalHour(step.hour, step.psalms), step.readings, phrases)];
    case 'vespersOnEve': {
      const text = formatMonthDay(step.menaionDate, phrases.language);
      return [phrases.formatVespersOnEve(`<a ${DATE_LINK_ATTRIBUTE}="${step.date}">${text}</a>`)];
    }
  }
}
