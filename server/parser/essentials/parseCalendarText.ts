import {
  parseFootnoteReadings,
  parsePublishedReadings,
} from '../../../src/core/scripture/published/parsePublishedReadings';
import type { PublishedReading } from '../../../src/core/scripture/published/parsePublishedReadings';
import { replaceHomoglyphs } from '../markup/normalizeWording';
import { createPlainRun, joinRuns } from '../markup/paragraph';
import type { Paragraph } from '../markup/paragraph';
import { readParagraphs } from '../markup/readParagraphs';

interface CalendarText {
  /** The paragraphs of the week's title and the commemorations, as printed. */
  commemorationLines: string[];
  /** Those that a note cites come last. */
  readings: PublishedReading[];
  /** The paragraphs of one inline note. */
  serviceNotes: Paragraph[];
}

type ParagraphKind = 'commemorations' | 'readings' | 'serviceNote' | 'footnote';
type ParagraphGroups = Record<ParagraphKind, Paragraph[]>;

/** The longest of 2025 has about 6,000 characters. */
const MAX_HTML_LENGTH = 100_000;
const ASTERISKS = /\*+/g;
const LEADING_ASTERISKS = /^\*+/;
const READINGS_WORDING = /^(?:Утр\.|Лит\.|На (?:\d-м часе:|веч\.)|.{0,60}\d зач\.)/;
const SERVICE_NOTE_WORDING = /^(?:Литурги[яи] |Служба |Совершае[тм]|На (?:вечерне|утрене|литургии) )/i;
const CONDITIONAL_SENTENCE = /(?:^|(?<=\.) )(?:Если|В день совершения) /;

function getParagraphKind({ role, wording }: Paragraph, preceding: ParagraphGroups): ParagraphKind {
  if (LEADING_ASTERISKS.test(wording)) return 'footnote';
  if (role === 'readings' || role === 'serviceNote') return role;
  if (preceding.footnote.length > 0) return 'footnote';
  if (preceding.readings.length > 0) return 'serviceNote';
  if (READINGS_WORDING.test(wording)) return 'readings';
  return SERVICE_NOTE_WORDING.test(wording) ? 'serviceNote' : 'commemorations';
}

function getMarker(footnote: Paragraph): string {
  return LEADING_ASTERISKS.exec(footnote.wording)?.[0] ?? '';
}

/** Adds each `*` note to the readings that it marks, and appends the readings that it cites. */
function applyFootnotes(listedReadings: PublishedReading[], footnotes: Paragraph[]): PublishedReading[] {
  const conditionsByMarker = new Map<string, string>();
  const citedReadings = footnotes.flatMap((footnote) => {
    const marker = getMarker(footnote);
    const text = joinRuns(footnote.runs).slice(marker.length).trim();
    const markedReading = listedReadings.find(({ footnoteMarkers }) => footnoteMarkers.includes(marker));
    const conditionIndex = text.search(CONDITIONAL_SENTENCE);
    // «Если совершается служба…, то читается…» is the condition of the cited readings, not of the marked one.
    const { readings } = parseFootnoteReadings(
      conditionIndex < 0 ? '' : text.slice(conditionIndex).trim(),
      markedReading?.service ?? 'liturgy',
    );
    conditionsByMarker.set(marker, readings.length > 0 ? text.slice(0, conditionIndex) : text);
    return readings;
  });

  const annotatedReadings = listedReadings.map((reading) => {
    const notes = [reading.note, ...reading.footnoteMarkers.map((marker) => conditionsByMarker.get(marker))];
    return { ...reading, note: notes.filter(Boolean).join(' ') || null };
  });
  return [...annotatedReadings, ...citedReadings];
}

/** The caption tells the calendar's words from those of the instructions around them. */
function createServiceNote(paragraphs: Paragraph[]): Paragraph[] {
  const note = { parent: null };
  const caption = [{ ...createPlainRun('Из календаря.'), isBold: true, isItalic: true }, createPlainRun(' ')];
  return paragraphs.map((paragraph, index) => ({
    ...paragraph,
    note,
    runs: index === 0 ? [...caption, ...paragraph.runs] : paragraph.runs,
  }));
}

/** Reads the API's `calendar_text`. Notes on the history of a commemoration are left out. */
export function parseCalendarText(html: string): CalendarText {
  if (html.length > MAX_HTML_LENGTH) {
    throw new Error(
      `malformed calendar_text: ${html.length} characters, expected at most ${MAX_HTML_LENGTH}`,
    );
  }
  const groups: ParagraphGroups = {
    commemorations: [],
    readings: [],
    serviceNote: [],
    footnote: [],
  };
  for (const paragraph of readParagraphs(html)) {
    groups[getParagraphKind(paragraph, groups)].push(paragraph);
  }

  const readingsText = groups.readings.map(({ runs }) => joinRuns(runs)).join(' ');
  const serviceNoteMarkers = new Set(
    groups.serviceNote.flatMap(({ wording }) => wording.match(ASTERISKS) ?? []),
  );
  return {
    commemorationLines: groups.commemorations.map(({ runs }) =>
      replaceHomoglyphs(joinRuns(runs)).replace(ASTERISKS, '').replace(/\s+/g, ' ').replaceAll(' ,', ','),
    ),
    readings: applyFootnotes(parsePublishedReadings(readingsText).readings, groups.footnote),
    serviceNotes: createServiceNote([
      ...groups.serviceNote,
      ...groups.footnote.filter((footnote) => serviceNoteMarkers.has(getMarker(footnote))),
    ]),
  };
}
