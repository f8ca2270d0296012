import { formatReference } from '../formatReference';
import { parseVerseRanges } from '../parseVerseRanges';

describe('formatReference', () => {
  it.each([
    ['HEB 10:35-11:7', 'ru', 'Евр. 10:35–11:7'],
    ['HEB 10:35-11:7', 'ro', 'Evrei 10, 35 – 11, 7'],
    ['ACT 6:8-15;7:1-5,47-60', 'ru', 'Деян. 6:8–15; 7:1–5, 47–60'],
    ['ACT 6:8-15;7:1-5,47-60', 'ro', 'Fapte 6, 8-15; 7, 1-5, 47-60'],
    ['LUK 1:39-49,56', 'ru', 'Лк. 1:39–49, 56'],
    ['MAT 27:1-38;LUK 23:39-43', 'ru', 'Мф. 27:1–38; Лк. 23:39–43'],
  ] as const)('formats %s for edition %s', (notation, edition, expectedReference) => {
    expect(formatReference(parseVerseRanges(notation), edition)).toBe(expectedReference);
  });
});
