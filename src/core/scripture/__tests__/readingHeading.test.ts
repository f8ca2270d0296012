import { createReadingFixture } from '../../../../test/fixtures/createReadingFixture';
import { formatReadingLabel, formatReadingTitle } from '../readingHeading';

describe('formatReadingTitle', () => {
  it('names the book in full', () => {
    expect(formatReadingTitle(createReadingFixture('EPH 4:1-6'))).toBe('К Ефесянам 4:1–6');
  });

  it('keeps the abbreviations of a composite reading', () => {
    expect(formatReadingTitle(createReadingFixture('1CO 5:6-8;GAL 3:13'))).toBe('1 Кор. 5:6–8; Гал. 3:13');
  });
});

describe('formatReadingLabel', () => {
  it.each([
    ['Ряд. (под зачало)', 'Рядовое чтение (под зачало)'],
    ['Рядовое', 'Рядовое чтение'],
    ['Ев. 7-е', 'Воскресное Евангелие 7-е'],
    ['Ев. составное', 'Ев. составное'],
    ['за субботу', 'За субботу'],
  ])('formats «%s» as «%s»', (label, expectedLabel) => {
    expect(formatReadingLabel(label)).toBe(expectedLabel);
  });
});
