import { PROPER_READINGS } from '../../russian/properReadings';
import movableDays from '../data/movableDays.json';
import weeksAfterPentecost from '../data/weeksAfterPentecost.json';
import { parseCitation, READING_SLOTS } from '../readingSet';
import type { ReadingSet } from '../readingSet';

const readingSets: ReadingSet[] = [
  ...[...movableDays, ...PROPER_READINGS].map(({ readings }) => readings),
  ...weeksAfterPentecost.map(({ epistle, gospel }) => ({ liturgy: [epistle, gospel] })),
];
const citations = readingSets.flatMap((readings) => Object.values(readings).flat());

describe('parseCitation', () => {
  it('returns the kind, reference, pericope number and verses', () => {
    expect(parseCitation('HEB 10:35-11:7 #326', 'ru')).toEqual({
      kind: 'apostle',
      ref: 'Евр. 10:35–11:7',
      pericopeNumber: 326,
      verseRanges: [{ book: 'HEB', startChapter: 10, startVerse: 35, endChapter: 11, endVerse: 7 }],
    });
  });

  it('rejects a reversed range', () => {
    expect(() => parseCitation('JHN 15:17-6:2 #52', 'ru')).toThrow('is reversed');
  });

  it('rejects a pericope number that is not an integer', () => {
    expect(() => parseCitation('JHN 15:17-16:2 #52a', 'ru')).toThrow('citation must match');
  });
});

describe('lectionary data', () => {
  it('has a pericope number in every Epistle and Gospel citation, and in no other', () => {
    const invalidCitations = citations.filter((citation) => {
      const { kind, pericopeNumber } = parseCitation(citation, 'ru');
      return (kind === 'oldTestament') !== (pericopeNumber === null);
    });
    expect(invalidCitations).toEqual([]);
  });

  it('uses only known slots', () => {
    expect(new Set(readingSets.flatMap((readings) => Object.keys(readings)))).toEqual(new Set(READING_SLOTS));
  });

  it('has every day of the 33 weeks after Pentecost', () => {
    expect(new Set(weeksAfterPentecost.map(({ week, weekday }) => `${week}:${weekday}`)).size).toBe(33 * 7);
  });

  it('has every day from the Monday after the Publican to Pentecost', () => {
    expect(movableDays.map(({ paschaOffset }) => paschaOffset)).toEqual(
      Array.from({ length: 119 }, (_, index) => index - 69),
    );
  });
});
