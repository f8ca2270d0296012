import { parseTextRuns } from '../parseTextRuns';

function parseParagraphTexts(html: string): string[] {
  return parseTextRuns(html).map((runs) => runs.map(({ text }) => text).join(''));
}

it('separates paragraphs, inside a note too', () => {
  expect(parseParagraphTexts('<p>Один</p>\n<aside><p>Два<br>три</p></aside>')).toEqual(['Один', 'Два\nтри']);
});

it('decodes entities into text, not markup', () => {
  expect(parseParagraphTexts('<p>&lt;b&gt; &amp; гла&#769;с</p>')).toEqual(['<b> & гла́с']);
});

it('keeps an angle bracket that opens no tag', () => {
  expect(parseParagraphTexts('<p>1 < 2</p>')).toEqual(['1 < 2']);
});

it('combines nested styles', () => {
  expect(parseTextRuns('<p><b>а<i>б</i></b><sup>в</sup></p>')[0]).toMatchObject([
    { text: 'а', isBold: true, isItalic: false },
    { text: 'б', isBold: true, isItalic: true },
    { text: 'в', isBold: false, isSuperscript: true },
  ]);
});

it.each([
  ['data-footnote="3"', { kind: 'footnote', footnoteId: '3' }],
  ['data-date="2026-06-08"', { kind: 'day', date: '2026-06-08' }],
  [
    'href="https://source.example/?a=1&amp;b=2"',
    { kind: 'external', url: 'https://source.example/?a=1&b=2' },
  ],
  ['data-date="2026-02-30"', null],
  ['href="javascript:alert(1)"', null],
  ['href="tel:112"', null],
])('reads the link %s as %j', (attribute, expectedLink) => {
  const links = parseTextRuns(`<p><a ${attribute}>см.</a> далее</p>`)[0]?.map(({ link }) => link);
  expect(links).toEqual([expectedLink, null]);
});
