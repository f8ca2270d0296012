import { convertSectionHtml } from './parserFixtures';

describe('links to other days', () => {
  it('links an old-style date to its civil date', () => {
    expect(convertSectionHtml('<p>Порядок литии см. 4 октября.</p>')).toBe(
      '<p>Порядок литии см. <a data-date="2026-10-17">4 октября</a>.</p>',
    );
  });

  it('stays within the book year in early civil January', () => {
    const html = convertSectionHtml('<p>Порядок литии см. 26 мая.</p>', { date: '2027-01-01' });
    expect(html).toContain('data-date="2026-06-08"');
  });

  it.each([
    'Порядок службы (сщмчч. Авива и Вавилы) см. 4 октября.',
    'Каждение обычное (см. примечание 4 октября).',
    'Кондаки см. в понедельник, 4 октября.',
    'Порядок литии см. 2 октября, а также 4 октября.',
    'Порядок литии см. <a href="/bu/2026-10-17">4 октября</a>.',
    'Порядок литии см. <a href="https://example.org/2026-10-17">4 октября</a>.',
    'Лития бывает по чину, изложенному 4 октября.',
  ])('links the date in «%s»', (text) => {
    expect(convertSectionHtml(`<p>${text}</p>`)).toContain('data-date="2026-10-17"');
  });

  it.each([
    'Порядок литии см.: Типикон, 4 октября.',
    'Порядок стихир см. в Минее 4 октября.',
    'Стихиры праздника (см. 4 октября).',
    'Порядок службы см. 4 октября, 2-я Маркова глава.',
    'Порядок службы см. 4 октября 1998 года.',
    'Порядок службы см. 30 февраля.',
    'Порядок службы см. 3 ноября.',
  ])('does not link the date in «%s»', (text) => {
    expect(convertSectionHtml(`<p>${text}</p>`)).toBe(`<p>${text}</p>`);
  });
});

describe('external links', () => {
  it('links a printed address without the punctuation after it', () => {
    expect(convertSectionHtml('<p>(http://example.org/?a=1&amp;b=2).</p>')).toBe(
      '<p>(<a href="http://example.org/?a=1&amp;b=2">http://example.org/?a=1&amp;b=2</a>).</p>',
    );
  });

  it('retains only the address of a source link', () => {
    expect(
      convertSectionHtml(
        '<p><a class="ln-ext-link" target="_blank" href="https://example.org">Текст</a></p>',
      ),
    ).toBe('<p><a href="https://example.org">Текст</a></p>');
  });
});
