import { convertSectionHtml, parseDayFixture } from './parserFixtures';

const createMarker = (id: number) => `<sup><a href="#ln-note-${id}" id="ln-note-ref-${id}">[${id}]</a></sup>`;
const createBody = (id: number, text: string) =>
  `<p><sup><a href="#ln-note-ref-${id}" id="ln-note-${id}">${id}</a></sup> ${text}</p>`;
const createList = (...bodies: string[]) => `<div class="ln-notes"><hr />${bodies.join('')}</div>`;

describe.each([
  {
    generation: 'the mirror',
    marker: createMarker,
    list: createList(createBody(1, 'Раз.'), createBody(2, 'Два.')),
  },
  {
    generation: 'the 2022 site',
    marker: (id: number) => `<a name='sns${id}' href='#txt${id}'><sup>[${id}]</sup></a>`,
    list: "<hr><br><a name='txt1' href='#sns1'>1</a> Раз.\n<br><a name='txt2' href='#sns2'>2</a> Два.",
  },
  {
    generation: 'the early archive',
    marker: (id: number) => `<a class="sdfootnoteanc" name="sdfootnote${id}anc"><sup>${id}</sup></a>`,
    list:
      '<div><p><a class="sdfootnotesym" name="sdfootnote1sym">1</a>Раз.</p></div>' +
      '<div><p><a class="sdfootnotesym-western">2</a> Два.</p></div>',
  },
  { generation: 'plain text', marker: (id: number) => `[${id}]`, list: '<hr><p>1 Раз.</p><p>2 Два.</p>' },
])('footnotes in the markup of $generation', ({ marker, list }) => {
  const body = `<p>На вечерне${marker(1)} вход${marker(2)}.</p>${list}`;

  it('links the markers', () => {
    expect(parseDayFixture(body).sections[0]?.html).toBe(
      '<p>На вечерне<a data-footnote="1">1</a> вход<a data-footnote="2">2</a>.</p>',
    );
  });

  it('extracts the bodies without their numbers', () => {
    expect(parseDayFixture(body).footnotes).toEqual([
      { id: '1', html: '<p>Раз.</p>' },
      { id: '2', html: '<p>Два.</p>' },
    ]);
  });
});

describe('irregular footnotes', () => {
  it('continues a footnote with a paragraph that starts with a number', () => {
    const day = parseDayFixture(
      `<p>На вечерне${createMarker(1)}.</p>${createList(createBody(1, 'Раз.'), '<p>2 Кор.</p>')}`,
    );
    expect(day.footnotes).toEqual([{ id: '1', html: '<p>Раз.</p><p>2 Кор.</p>' }]);
  });

  it('links a marker in the header', () => {
    const day = parseDayFixture(`<p>На вечерне.</p>${createList(createBody(1, 'Раз.'))}`, {
      header: `Прп. Авива${createMarker(1)}.`,
    });
    expect(day.preambleHtml).toBe('<p>3. Прп. Авива<a data-footnote="1">1</a>.</p>');
  });

  it('extracts a footnote that only another footnote refers to', () => {
    const list = createList(createBody(1, `Раз${createMarker(2)}.`), createBody(2, 'Два.'));
    const day = parseDayFixture(`<p>На вечерне${createMarker(1)}.</p>${list}`);
    expect(day.footnotes.map(({ id }) => id)).toEqual(['1', '2']);
  });

  it('leaves a footnote without a marker in the last section', () => {
    expect(convertSectionHtml(createList(createBody(1, 'Раз.')))).toBe(
      '<aside><p><sup>1</sup> Раз.</p></aside>',
    );
  });

  it('leaves a marker without a footnote as printed', () => {
    expect(convertSectionHtml(`<p>Вход${createMarker(4)}.</p>`)).toBe('<p>Вход<sup>[4]</sup>.</p>');
  });

  it('leaves text after the footnote list in the last section', () => {
    const html = convertSectionHtml(
      `<p>Вход${createMarker(1)}</p>${createList(createBody(1, 'Раз.'))}<p>Отпуст.</p>`,
    );
    expect(html).toBe('<p>Вход<a data-footnote="1">1</a></p><p>Отпуст.</p>');
  });

  it('appends a repeated number to the preceding footnote', () => {
    const list = createList(createBody(1, 'Раз.'), createBody(1, 'Два.'));
    expect(parseDayFixture(`<p>На вечерне${createMarker(1)}.</p>${list}`).footnotes).toEqual([
      { id: '1', html: '<p>Раз.</p><p><sup>1</sup> Два.</p>' },
    ]);
  });
});
