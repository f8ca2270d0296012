import { buildOfficialDay } from '../buildOfficialDay';
import { MONDAY, parseDayFixture, SERVICE_LINES, SUNDAY } from './parserFixtures';

const VESPERS = '<p>На вечерне стихиры.</p>';

const parseContent = (content: string) => buildOfficialDay({ date: MONDAY, content, calendarText: null });

describe('buildOfficialDay', () => {
  it('marks the day as official and links its source page by the civil date', () => {
    expect(parseDayFixture(SERVICE_LINES)).toMatchObject({
      sourceType: 'official',
      sourceUrl: 'https://patriarchia.ru/bu/2026-11-16',
    });
  });

  it("prefers the header's tone to the computed one", () => {
    expect(parseDayFixture(SERVICE_LINES, { date: SUNDAY, header: 'Неделя 24-я. Глас 2-й.' }).tone).toBe(2);
  });

  it("does not take a hymn's tone for the day's", () => {
    expect(parseDayFixture(['На вечерне стихиры, глас 2-й.']).tone).toBe(7);
  });

  it.each([
    ['the early archive', '<blockquote><b>3. Понедельник.</b></blockquote><p>Прп. Авива.</p>'],
    ['the 2022 site', '<p><b>3. Понедельник.</b></p><p>Прп. Авива.</p>'],
    ['the 2024 site', "<span class='ln-day-head'><p><b>3. Понедельник.</b></p></span><p>Прп. Авива.</p>"],
    [
      'the 2025 book',
      '<span class="ln-head"><p><strong>3. Понедельник.</strong></p><p>Прп. Авива.</p></span>',
    ],
    ['the 2026 book', '<div class="ln-head"><p><strong>3. Понедельник.</strong></p><p>Прп. Авива.</p></div>'],
  ])('reads the header in the markup of %s', (_, headerHtml) => {
    expect(parseContent(headerHtml + VESPERS).preambleHtml).toBe(
      '<p><b>3. Понедельник.</b></p><p>Прп. Авива.</p>',
    );
  });

  it.each([
    ['no full stop after its number', '<p>3 Понедельник.</p>'],
    ['a month', '<p>3 ноября, понедельник.</p>'],
    ['an invisible first character', '<p>\u20603. Понедельник.</p>'],
    ['a title with the civil date before it', '<h2>16 ноября.</h2><p>3. Понедельник.</p>'],
    ['a feast that is named after a weekday', '<p>3. Воскресенье словущее.</p>'],
    ['a transferred Sunday', '<p>3. Неделя святых отцов (переносится на понедельник).</p>'],
  ])('accepts a header with %s', (_, headerHtml) => {
    expect(parseContent(headerHtml + VESPERS).sections).toHaveLength(1);
  });

  it.each([
    [
      'another day number',
      `<p>16. Понедельник.</p>${VESPERS}`,
      'wrong date: the header has old-style day 16, expected 3',
    ],
    ['another weekday', `<p>3. Великая Среда.</p>${VESPERS}`, `wrong date: the header's weekday "Среда"`],
    ['an error page', '<h1>502 Bad Gateway</h1>', 'malformed content: expected a header'],
    ['no text', ' ', 'malformed content: expected a header'],
    ['only a header', '<p>3. Понедельник.</p>', 'malformed content: no text follows the header'],
    [
      'an unclosed comment',
      `<p>3. Понедельник.</p>${VESPERS}<!-- ${VESPERS}`,
      'malformed HTML: it ends inside',
    ],
    ['a truncated tag', `<p>3. Понедельник.</p>${VESPERS}<p cla`, 'malformed HTML: it ends inside'],
    [
      'unbounded nesting',
      `<p>3. Понедельник.</p>${'<b>'.repeat(600_000)}`,
      'malformed HTML: elements are nested',
    ],
    [
      '400,000 line breaks',
      `<p>3. Понедельник.</p>${'а<br>'.repeat(400_000)}`,
      'malformed HTML: it has more than 100000 elements',
    ],
  ])('rejects content with %s, naming the date and the cause', (_, content, expectedCause) => {
    expect(() => parseContent(content)).toThrow(`2026-11-16: ${expectedCause}`);
  });

  it('rejects a calendar text with an implausible number of commemorations', () => {
    const calendarText = 'Прп. Авива (V). '.repeat(500);
    expect(() => parseDayFixture(SERVICE_LINES, { calendarText })).toThrow(
      '2026-11-16: malformed calendar_text: 500 commemorations',
    );
  });
});
