import fc from 'fast-check';

import { dayEntrySchema } from '../../../src/core/day/dayEntry';
import type { DayEntry } from '../../../src/core/day/dayEntry';
import { listAllSections, listOrders } from '../../../src/core/day/orders';
import { createMutatedText } from '../../../test/fixtures/createMutatedText';
import { getErrorMessage } from '../../getErrorMessage';
import { createOrderLines, joinParagraphs, parseDayFixture, SERVICE_LINES } from './parserFixtures';

const PARAMETERS = { seed: 20_261_122, numRuns: 200 };

const STRUCTURE_FRAGMENTS = [
  ...[
    'p',
    'b',
    'em',
    'sup',
    'div',
    'span',
    'ul',
    'ol',
    'li',
    'table',
    'tr',
    'td',
    'h2',
    'blockquote',
  ].flatMap((tagName) => [`<${tagName}>`, `</${tagName}>`]),
  ...[
    ...SERVICE_LINES,
    'А. На вечерне',
    'Б. На вечерне',
    'В. Утреня',
    'Примечание.',
    'Служба прп. Авива (Б)',
  ].map((line) => `<p>${line} `),
  '<br>',
  '<div class="ln-emb-note">',
  'Порядок см. 4 октября',
];
const FOOTNOTE_FRAGMENTS = [
  ...[1, 2].flatMap((id) => [
    `<a href="#ln-note-${id}">[${id}]</a>`,
    `[${id}]`,
    `<p><a id="ln-note-${id}">${id}</a>`,
    `<hr><p>${id} `,
  ]),
  '<div class="ln-notes">',
];
const ACTIVE_FRAGMENTS = [
  '<script>run()</script>',
  '<style>@import "https://example.org/a.css";</style>',
  '<img src="https://example.org/a.png" onerror="run()">',
  '<iframe src="https://example.org"></iframe>',
  '<svg onload="run()"><a href="javascript:run()">',
  '<a href="https://example.org/&quot;onclick=&quot;run()">',
  '<a data-date="x" data-footnote="9" href=" JavaScript:run()">',
  '&lt;script&gt;run()&lt;/script&gt;',
  'https://example.org/"><script>',
];
const ALL_FRAGMENTS = [...STRUCTURE_FRAGMENTS, ...FOOTNOTE_FRAGMENTS, ...ACTIVE_FRAGMENTS];

const VALID_BODY = `${joinParagraphs([
  'Служба мч. Вавилы шестеричная[1] (А). Полиелейная служба прп. Авива (Б).',
  ...createOrderLines('А'),
  ...createOrderLines('Б'),
])}<hr><p><a id="ln-note-1">1</a> Сноска.</p>`;
const VALID_CALENDAR_TEXT =
  '<p>Мч. Вавилы (250).</p><p class="reading">Мч.: Рим., 2 зач., II, 1–2*.</p><p class="m-note">Заметка.</p><p>* Условие.</p>';

const ALLOWED_TAG =
  /<\/?(?:p|aside|b|i|sup)>|<br>|<\/a>|<a (?:data-footnote="\d+"|data-date="[\d-]{10}"|href="https?:\/\/[^"<>]+")>/g;

/** Fragments with a unique numbered word after each. */
function createNumberedText(fragments: string[]): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 60, size: 'max' })
    .map((parts) => `<p>Текст.</p>${parts.map((part, index) => `${part} слово${index} `).join('')}`);
}

/** `html` with ranges replaced by fragments or arbitrary characters, also inside its tags. */
function createMutatedHtml(html: string): fc.Arbitrary<string> {
  const insertion = fc.oneof(fc.constantFrom(...ALL_FRAGMENTS), fc.string(), fc.string({ unit: 'binary' }));
  return createMutatedText(html, insertion, 20);
}

function listNumberedWords(text: string): string[] {
  return [...new Set(text.match(/слово\d+/g))];
}

function joinHtml(day: DayEntry): string {
  const fragments = [...listAllSections(day), ...day.footnotes];
  return [day.preambleHtml, ...fragments.map(({ html }) => html)].join('');
}

/** Checks every mutated day that is not rejected as malformed; any other error fails the test. */
function assertMutatedDays(checkDay: (day: DayEntry) => void): void {
  const property = fc.property(
    createMutatedHtml(VALID_BODY),
    createMutatedHtml(VALID_CALENDAR_TEXT),
    (body, calendarText) => {
      try {
        checkDay(parseDayFixture(body, { calendarText }));
      } catch (error) {
        fc.pre(!getErrorMessage(error).startsWith('2026-11-16: malformed'));
        throw error;
      }
    },
  );
  fc.assert(property, PARAMETERS);
}

describe('arbitrary markup', () => {
  it('preserves the order of the text', () => {
    const property = fc.property(createNumberedText(STRUCTURE_FRAGMENTS), (html) => {
      expect(listNumberedWords(joinHtml(parseDayFixture(html)))).toEqual(listNumberedWords(html));
    });
    fc.assert(property, PARAMETERS);
  });

  it('loses no text around footnotes', () => {
    const property = fc.property(
      createNumberedText([...STRUCTURE_FRAGMENTS, ...FOOTNOTE_FRAGMENTS]),
      (html) => {
        expect(listNumberedWords(joinHtml(parseDayFixture(html))).sort()).toEqual(
          listNumberedWords(html).sort(),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });
});

describe('a mutated reply', () => {
  it('gives a day of the wire format', () => {
    assertMutatedDays((day) => expect(dayEntrySchema.parse(day)).toEqual(day));
  });

  it('has no tag or attribute outside the allowlist', () => {
    assertMutatedDays((day) => expect(joinHtml(day).replace(ALLOWED_TAG, '')).not.toMatch(/[<>]/));
  });

  it('has a marker for each footnote and a footnote for each marker', () => {
    assertMutatedDays((day) => {
      const markerIds = joinHtml(day).match(/(?<=<a data-footnote=")\d+/g);
      expect(new Set(markerIds)).toEqual(new Set(day.footnotes.map(({ id }) => id)));
    });
  });

  it('has distinct, non-empty order labels', () => {
    assertMutatedDays((day) => {
      const labels = listOrders(day).map(({ order }) => order.label);
      expect([...new Set(labels)].filter(Boolean)).toEqual(labels);
    });
  });
});

// At this size, a step that is quadratic in the input hangs the test run.
describe('a fragment repeated to 500,000 characters', () => {
  it.each([
    'а',
    '(',
    '«',
    'Служба ',
    '(Б)',
    'см. 4 мая ',
    '&nbsp;',
    '[1]',
    '<p>На утрене<p>На часах',
    '<p>Б. Служба',
    '</b>',
  ])('is parsed to the end: %s', (fragment) => {
    const html = `${fragment.repeat(500_000 / fragment.length)} слово1`;
    expect(listNumberedWords(joinHtml(parseDayFixture(html)))).toEqual(['слово1']);
  });
});
