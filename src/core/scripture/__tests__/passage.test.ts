import { parseVerseRanges } from '../parseVerseRanges';
import { labelVerses, resolvePassage } from '../passage';
import type { AlignedVerse, BookTexts } from '../passage';
import { serializeChapters } from '../scriptureFile';

type VerseCounts = Record<number, number>;

function createFileText(prefix: string, verseCounts: VerseCounts): string {
  const chapters = Object.entries(verseCounts).map(([chapter, length]) => {
    const verses = Array.from(
      { length },
      (_, index) => [index + 1, `${prefix} ${chapter}:${index + 1}`] as const,
    );
    return [Number(chapter), new Map(verses)] as const;
  });
  return serializeChapters(new Map(chapters));
}

function createBookTexts(slavonicCounts: VerseCounts, russianCounts = slavonicCounts): BookTexts {
  return {
    slavonic: createFileText('slavonic', slavonicCounts),
    russian: createFileText('russian', russianCounts),
  };
}

const TEXTS_BY_BOOK = new Map([
  ['HEB', createBookTexts({ 1: 14, 10: 39, 11: 40 })],
  ['ACT', createBookTexts({ 6: 15, 7: 60 })],
  ['PRO', createBookTexts({ 31: 32 }, { 31: 31 })],
]);

function resolveVerses(notation: string): AlignedVerse[] {
  const passage = resolvePassage(parseVerseRanges(notation), TEXTS_BY_BOOK);
  if (passage.status !== 'ready') throw new Error(`status must be "ready", received "${passage.status}"`);
  return passage.verses;
}

function listVerseLabels(notation: string): string {
  return labelVerses(resolveVerses(notation))
    .map(({ label }) => label)
    .join(', ');
}

describe('resolvePassage', () => {
  it('reads a cross-chapter range to the end of its first chapter', () => {
    expect(listVerseLabels('HEB 10:35-11:7')).toBe('35, 36, 37, 38, 39, 11:1, 2, 3, 4, 5, 6, 7');
  });

  it('reads every range of a list', () => {
    const verses = resolveVerses('ACT 6:8-15;7:1-5,47-60');
    expect(verses).toHaveLength(27);
    expect(verses.at(-1)?.russian).toBe('russian 7:60');
  });

  it('does not confuse chapter 1 with chapters 10 and 11', () => {
    expect(resolveVerses('HEB 1:14')[0]?.slavonic).toBe('slavonic 1:14');
  });

  it('aligns a verse that only one text has', () => {
    expect(resolveVerses('PRO 31:31-32')).toEqual([
      { book: 'PRO', chapter: 31, verse: 31, slavonic: 'slavonic 31:31', russian: 'russian 31:31' },
      { book: 'PRO', chapter: 31, verse: 32, slavonic: 'slavonic 31:32', russian: null },
    ]);
  });

  it.each([
    ['HEB 10:1-91', 'misprinted'],
    ['HEB 10:40-11:2', 'misprinted'],
    ['HEB 2:1-3', 'notBundled'],
    ['HEB 11:1-999999999:1', 'notBundled'],
    ['HEB 10:35;LUK 1:1', 'notBundled'],
  ])('returns no verses for %s, which is %s', (notation, expectedStatus) => {
    expect(resolvePassage(parseVerseRanges(notation), TEXTS_BY_BOOK)).toEqual({ status: expectedStatus });
  });

  it('treats a reading without ranges as misprinted', () => {
    expect(resolvePassage([], TEXTS_BY_BOOK)).toEqual({ status: 'misprinted' });
  });
});

describe('labelVerses', () => {
  it('names the book where a composite reading changes it', () => {
    expect(listVerseLabels('HEB 1:1-2;ACT 6:8-9')).toBe('1, 2, Деян. 6:8, 9');
  });
});
