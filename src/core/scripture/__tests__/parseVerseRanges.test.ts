import { parseVerseRanges } from '../parseVerseRanges';

describe('parseVerseRanges', () => {
  it('parses a range that crosses a chapter', () => {
    expect(parseVerseRanges('HEB 10:35-11:7')).toEqual([
      { book: 'HEB', startChapter: 10, startVerse: 35, endChapter: 11, endVerse: 7 },
    ]);
  });

  it('continues a range without a chapter in the latest chapter', () => {
    expect(parseVerseRanges('ACT 6:8-15;7:1-5,47-60').at(-1)).toEqual({
      book: 'ACT',
      startChapter: 7,
      startVerse: 47,
      endChapter: 7,
      endVerse: 60,
    });
  });

  it('changes the book within a composite reading', () => {
    expect(parseVerseRanges('1CO 5:6-8;GAL 3:13-14').map(({ book }) => book)).toEqual(['1CO', 'GAL']);
  });

  it.each([
    ['JHN 15:17-6:2', 'is reversed'],
    ['JHN 15:17-2', 'is reversed'],
    ['JHN 0:1', 'has a number below 1'],
    ['XYZ 1:1', 'has no known book code'],
    ['1:1', 'has no known book code'],
    ['MAT 1:1;LUK 5', 'has no chapter'],
    ['JHN 5:17b-24', 'must match'],
    ['', 'must match'],
  ])('rejects "%s" because it %s', (notation, expectedCause) => {
    expect(() => parseVerseRanges(notation)).toThrow(expectedCause);
  });
});
