import { decode } from 'html-entities';

import { listCommemorations, UNLINKED_ID_PREFIX } from '../../../server/parser/essentials/listCommemorations';
import { parseCalendarText } from '../../../server/parser/essentials/parseCalendarText';
import { computeDayFacts } from '../../../src/core/calendar/computeDay';
import type { Reading } from '../../../src/core/day/dayEntry';
import { parseRomanNumeral } from '../../../src/core/utils/parseRomanNumeral';
import { readReferenceJson } from '../../referenceData';
import type { Score } from '../score';
import { createScore } from '../score';

interface Sample {
  date: string;
  html: string;
}

const READINGS_PARAGRAPH = /<p class="reading">(.*?)<\/p>/s;
/** The source wraps each passage in a link of its own, which gives a count independent of the parser. */
const LINKED_PASSAGE = /<a [^>]*>(.*?)<\/a>/gs;

/** True when the passage's chapters and verses are, in order, among the ends of the reading's ranges. */
function containsPassage({ verseRanges }: Reading, passage: string): boolean {
  const parsedTokens = verseRanges.flatMap((range) => [
    `${range.startChapter}:`,
    String(range.startVerse),
    `${range.endChapter}:`,
    String(range.endVerse),
  ]);
  let tokenIndex = 0;
  return (passage.match(/\d+|[IVXL]+/g) ?? []).every((numeral) => {
    const token = /\d/.test(numeral) ? numeral : `${parseRomanNumeral(numeral)}:`;
    tokenIndex = parsedTokens.indexOf(token, tokenIndex) + 1;
    return tokenIndex > 0;
  });
}

function scoreReferences(samples: Sample[]): Score {
  let totalCount = 0;
  const differences = samples.flatMap(({ date, html }) => {
    const { readings } = parseCalendarText(html);
    const links = [...(READINGS_PARAGRAPH.exec(html)?.[1] ?? '').matchAll(LINKED_PASSAGE)];
    totalCount += links.length;
    return links
      .map(([, passageHtml]) => decode(passageHtml))
      .filter((passage) => !readings.some((reading) => containsPassage(reading, passage)))
      .map((passage) => `${date}: ${passage}`);
  });
  return createScore({ name: 'Passages of .reading parsed', totalCount, threshold: 1, differences });
}

function scoreLinkedSaints(samples: Sample[]): Score {
  const items = samples.flatMap(({ date, html }) => {
    const { commemorationLines } = parseCalendarText(html);
    const { all } = listCommemorations(computeDayFacts('ru', date), [], commemorationLines);
    return all.map((item) => ({ ...item, date }));
  });
  const unlinkedItems = items.filter(({ id }) => id.startsWith(UNLINKED_ID_PREFIX));
  return createScore({
    name: 'Official commemorations linked to the computed calendar',
    totalCount: items.length,
    threshold: null,
    differences: unlinkedItems.map(({ date, printedName }) => `${date}: ${printedName}`),
  });
}

export default function checkCalendarText(): Score[] {
  const samples = readReferenceJson<Sample[]>('calendar-ru/calendar-text-2025.json');
  return [scoreReferences(samples), scoreLinkedSaints(samples)];
}
