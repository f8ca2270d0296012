import type { Reading, ServiceKind } from '../../day/dayEntry';
import { getReadingKind } from '../books';
import type { ReadingKind } from '../books';
import { formatReference } from '../formatReference';
import { extractInlineFootnotes } from './extractInlineFootnotes';
import { findReferences, hasReferenceFragment } from './findReferences';
import type { PrintedReference } from './findReferences';
import { parseHeading, parseSeparator } from './parseSeparator';
import type { Heading, Suffix } from './parseSeparator';

export interface PublishedReading extends Reading {
  /** The asterisks (`*`, `**`) that point from the reading, or from its label, to a note of the calendar. */
  footnoteMarkers: string[];
  /** True when a footnote or an «Если …, то …» sentence cites the reading. */
  isConditional: boolean;
}

export interface PublishedReadings {
  /** A misprinted reading has its printed text as `ref` and no `verseRanges`. */
  readings: PublishedReading[];
  /** The printed text of each misprinted or unrecognized reference. */
  misprints: string[];
}

/** The readings under one heading, usually an Epistle and a Gospel. */
interface HeadingGroup {
  service: ServiceKind;
  /** The service that resumes after a conditional sentence. */
  unconditionalService: ServiceKind;
  label: string | null;
  condition: string | null;
  markers: string[];
  readings: PublishedReading[];
}

const COMPOSITE_LABEL_PATTERN = /составно/;

function createGroup(heading: Heading, previousGroup: HeadingGroup): HeadingGroup {
  const condition = heading.condition ?? (heading.continuesSentence ? previousGroup.condition : null);
  const service = heading.service ?? (condition ? previousGroup.service : previousGroup.unconditionalService);
  return {
    service,
    unconditionalService: condition ? previousGroup.unconditionalService : service,
    label: heading.label,
    condition,
    markers: heading.markers,
    readings: [],
  };
}

/** A marker after a commemoration's Gospel also governs its Epistle, unless that has a marker of its own. */
function applySuffix({ markers, remark, groupLabel }: Suffix, group: HeadingGroup): void {
  const lastReading = group.readings.at(-1);
  for (const reading of group.readings) {
    reading.label = groupLabel ?? reading.label;
    if (reading === lastReading || (group.label !== null && reading.footnoteMarkers.length === 0)) {
      reading.footnoteMarkers = [...reading.footnoteMarkers, ...markers];
    }
  }
  if (lastReading && remark)
    lastReading.label = lastReading.label ? `${lastReading.label} (${remark})` : remark;
}

function appendPart(reading: PublishedReading, { text, verseRanges }: PrintedReference): void {
  const isMisprinted = reading.verseRanges.length === 0 || verseRanges.length === 0;
  reading.verseRanges = isMisprinted ? [] : [...reading.verseRanges, ...verseRanges];
  reading.ref = isMisprinted ? `${reading.ref}; ${text}` : formatReference(reading.verseRanges, 'ru');
}

/** A bare «или» replaces one reading, or a whole pair when it stands between a Gospel and an Epistle. */
function getReadingLabel(
  kind: ReadingKind,
  separator: string,
  { label, readings }: HeadingGroup,
): string | null {
  if (readings.length === 0) return label;
  if (COMPOSITE_LABEL_PATTERN.test(label ?? '')) return null;
  const alternativeLabel = label ? `или ${label}` : 'или';
  const completesAlternativePair =
    readings.at(-1)?.label === alternativeLabel && readings.some((reading) => reading.kind === kind);
  return /[ ,]или ?$/.test(separator) || completesAlternativePair ? alternativeLabel : label;
}

function addReference(reference: PrintedReference, separator: string, group: HeadingGroup): void {
  const { text, book, pericopeNumber, verseRanges } = reference;
  const kind = getReadingKind(book);
  const lastReading = group.readings.at(-1);
  const isCompositeGroup = COMPOSITE_LABEL_PATTERN.test(group.label ?? '');

  if (lastReading?.kind === kind && (isCompositeGroup || separator.trim() === ';')) {
    appendPart(lastReading, reference);
    return;
  }
  group.readings.push({
    kind,
    service: group.service,
    ref: verseRanges.length > 0 ? formatReference(verseRanges, 'ru') : text,
    pericopeNumber,
    label: getReadingLabel(kind, separator, group),
    note: group.condition,
    orderIds: null,
    verseRanges,
    footnoteMarkers: group.markers,
    isConditional: group.condition !== null,
  });
}

function parseReferenceList(
  text: string,
  references: PrintedReference[],
  service: ServiceKind,
): PublishedReadings {
  let group: HeadingGroup = {
    service,
    unconditionalService: service,
    label: null,
    condition: null,
    markers: [],
    readings: [],
  };
  const groups = [group];
  const misprints: string[] = [];
  let parsedLength = 0;

  // The last iteration has no reference: it reads the suffix of the final one.
  for (const reference of [...references, undefined]) {
    const separator = text.slice(parsedLength, reference?.startIndex);
    if (hasReferenceFragment(separator)) misprints.push(separator.replace(/^[.,; ]+/, '').trim());
    const { suffix, heading } =
      parsedLength === 0 ? { suffix: null, heading: parseHeading(separator) } : parseSeparator(separator);
    const startsGroup = reference && (heading.service ?? heading.label ?? heading.condition) !== null;
    if (suffix) {
      applySuffix(
        { ...suffix, markers: [...suffix.markers, ...(startsGroup ? [] : heading.markers)] },
        group,
      );
    }
    if (!reference) break;

    if (startsGroup) {
      group = createGroup(heading, group);
      groups.push(group);
    }
    if (reference.verseRanges.length === 0) misprints.push(reference.text);
    addReference(reference, separator, group);
    parsedLength = reference.startIndex + reference.text.length;
  }
  return { readings: groups.flatMap(({ readings }) => readings), misprints };
}

/**
 * Parses the readings that a note of the calendar cites; all of them are conditional. `service` applies
 * until the note names one. A pericope that the note only mentions, without verses, is not a reading.
 */
export function parseFootnoteReadings(footnoteText: string, service: ServiceKind): PublishedReadings {
  const text = footnoteText.replace(/\s+/g, ' ');
  const references = findReferences(text).filter(({ hasVerses }) => hasVerses);
  const { readings } = parseReferenceList(text, references, service);
  return {
    readings: readings.map((reading) => ({ ...reading, note: reading.note ?? text, isConditional: true })),
    misprints: readings.filter(({ verseRanges }) => verseRanges.length === 0).map(({ ref }) => ref),
  };
}

/**
 * Parses a day's readings as the Russian calendar prints them, in plain text:
 * «Утр. – Ин., 35 зач. (от полу́), X, 1–9*. Лит. – Свт.: Евр., 318 зач., VII, 26 – VIII, 2.»
 * A list that names no service is the Liturgy's. Readings of inlined footnotes come last. Never throws.
 */
export function parsePublishedReadings(publishedText: string): PublishedReadings {
  const { text, footnotesByMarker } = extractInlineFootnotes(publishedText.replace(/[\s{}]+/g, ' ').trim());
  const mainList = parseReferenceList(text, findReferences(text), 'liturgy');

  const footnoteLists = [...footnotesByMarker].map(([marker, footnoteText]) => {
    const markedReading = mainList.readings.find(({ footnoteMarkers }) => footnoteMarkers.includes(marker));
    return parseFootnoteReadings(footnoteText, markedReading?.service ?? 'liturgy');
  });
  const mainReadings = mainList.readings.map((reading) => {
    const inlineFootnotes = reading.footnoteMarkers.flatMap((marker) => footnotesByMarker.get(marker) ?? []);
    return {
      ...reading,
      note: reading.note ?? (inlineFootnotes.join(' ') || null),
      footnoteMarkers: reading.footnoteMarkers.filter((marker) => !footnotesByMarker.has(marker)),
    };
  });

  return {
    readings: [...mainReadings, ...footnoteLists.flatMap(({ readings }) => readings)],
    misprints: [mainList, ...footnoteLists].flatMap(({ misprints }) => misprints),
  };
}
