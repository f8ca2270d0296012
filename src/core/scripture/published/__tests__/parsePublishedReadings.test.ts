import fc from 'fast-check';

import { createMutatedText } from '../../../../../test/fixtures/createMutatedText';
import { isOrderedRange } from '../../parseVerseRanges';
import { parseFootnoteReadings, parsePublishedReadings } from '../parsePublishedReadings';
import type { PublishedReading } from '../parsePublishedReadings';

const EPISTLE = 'Гал., 213 зач., V, 22 – VI, 2';
const GOSPEL = 'Лк., 24 зач., VI, 17–23';

function parseField<Field extends keyof PublishedReading>(
  text: string,
  field: Field,
): PublishedReading[Field][] {
  return parsePublishedReadings(text).readings.map((reading) => reading[field]);
}

describe('references', () => {
  it('parses every field of a reading', () => {
    expect(parsePublishedReadings(`Прп.: ${EPISTLE}.`)).toEqual({
      readings: [
        {
          kind: 'apostle',
          service: 'liturgy',
          ref: 'Гал. 5:22–6:2',
          pericopeNumber: 213,
          label: 'Прп.',
          note: null,
          orderIds: null,
          verseRanges: [{ book: 'GAL', startChapter: 5, startVerse: 22, endChapter: 6, endVerse: 2 }],
          footnoteMarkers: [],
          isConditional: false,
        },
      ],
      misprints: [],
    });
  });

  it.each([
    ['Деян., 17 зач., VI, 8–15; VII, 1–5, 47–60.', 'Деян. 6:8–15; 7:1–5, 47–60', 17],
    ['Лк., 109 зач., XXII, 39–42, 45 – XXIII, 1.', 'Лк. 22:39–42, 45–23:1', 109],
    ['Ин., 35 зач. (от полу́), X, 1–9.', 'Ин. 10:1–9', 35],
    ['1\u00a0Ин.,\n73 зач.,IV, 12-19', '1 Ин. 4:12–19', 73],
    ['1Кор., 131 зач., IV, 9—16', '1 Кор. 4:9–16', 131],
    ['Лк., 105–106 зач., ХХI, 8–19.', 'Лк. 21:8–19', 105],
    ['последи́ 302 зач., Флм., I, 1–25.', 'Флм. 1:1–25', 302],
    ['Прем. Солом. V, 15 – VI, 3.', 'Прем. 5:15–6:3', null],
    ['Быт. XLIX, 33 – L, 26.', 'Быт. 49:33–50:26', null],
  ])('parses «%s»', (text, ref, pericopeNumber) => {
    expect(parsePublishedReadings(text)).toMatchObject({
      readings: [{ ref, pericopeNumber }],
      misprints: [],
    });
  });

  it('does not read the number of the next book as a verse', () => {
    expect(parseField(`${GOSPEL}, 1 Кор., 131 зач., IV, 9–16.`, 'ref')).toEqual([
      'Лк. 6:17–23',
      '1 Кор. 4:9–16',
    ]);
  });

  it('joins the parts of a composite Gospel up to the next label', () => {
    const text = 'Ев. составное: Мф., 107 зач., XXVI, 1–20. Ин., 44 зач., XIII, 3–17; Лк., XXII, 43–45.';
    expect(parseField(`${text} Прп.: ${GOSPEL}.`, 'ref')).toEqual([
      'Мф. 26:1–20; Ин. 13:3–17; Лк. 22:43–45',
      'Лк. 6:17–23',
    ]);
  });

  it('ends a composite Epistle at the Gospel', () => {
    const text = `Ап. составной: 1 Кор., 133 зач., V, 6–8; ${EPISTLE}. ${GOSPEL}.`;
    expect(parseField(text, 'label')).toEqual(['Ап. составной', null]);
  });
});

describe('services and labels', () => {
  it('keeps a service until the next service heading', () => {
    const text = `Утр. – ${GOSPEL}. На 6-м часе: Ис. I, 1–20. На веч.: Быт. I, 1–13. Лит. – ${EPISTLE}. Прп.: ${GOSPEL}.`;
    expect(parseField(text, 'service')).toEqual(['matins', 'hours', 'vespers', 'liturgy', 'liturgy']);
  });

  it.each([
    [
      `${GOSPEL}. Прп. (под зачало): ${EPISTLE}. ${GOSPEL}.`,
      [null, 'Прп. (под зачало)', 'Прп. (под зачало)'],
    ],
    [`Утр. – Ев. 7-е, ${GOSPEL}. Лит. – ${EPISTLE}.`, ['Ев. 7-е', null]],
    [`На 1-м часе: ${GOSPEL}. На 3-м часе: ${GOSPEL}.`, ['На 1-м часе', 'На 3-м часе']],
    [`Утр. – Евангелия: 1-е. ${GOSPEL}. 2-е. ${GOSPEL}.`, ['1-е Евангелие', '2-е Евангелие']],
    [`${GOSPEL}, и за субботу: ${GOSPEL}.`, [null, 'за субботу']],
    [`${EPISTLE}. ${GOSPEL} – за среду и за четверг: ${EPISTLE}.`, ['за среду', 'за среду', 'за четверг']],
    [`${GOSPEL}, или свт.: ${GOSPEL}.`, [null, 'или свт.']],
    [`Свт.: ${EPISTLE} или ${EPISTLE}. ${GOSPEL}.`, ['Свт.', 'или Свт.', 'Свт.']],
    [`${EPISTLE}. ${GOSPEL}, или ${EPISTLE}. ${GOSPEL}.`, [null, null, 'или', 'или']],
    [`${EPISTLE} (Недели 29-й). ${GOSPEL}.`, ['Недели 29-й', null]],
  ])('labels «%s»', (text, expectedLabels) => {
    expect(parseField(text, 'label')).toEqual(expectedLabels);
  });
});

describe('conditions', () => {
  const CONDITION = 'Если служба бденная';
  const CONDITIONAL_SENTENCE = `${CONDITION}, то на утрене берётся Евангелие от Матфея, 43 зач., XI, 27–30, а на литургии – чтения преподобного: ${EPISTLE}.`;

  it('applies a marker to the whole of a labelled group, and only to the last unlabelled reading', () => {
    const text = `${EPISTLE}. ${GOSPEL}*. Прп.: ${EPISTLE}. ${GOSPEL}**.`;
    expect(parseField(text, 'footnoteMarkers')).toEqual([[], ['*'], ['**'], ['**']]);
  });

  it('applies the marker of a label to the readings after it', () => {
    expect(parseField(`${GOSPEL}. Прп.*: ${EPISTLE}.`, 'footnoteMarkers')).toEqual([[], ['*']]);
  });

  it('uses an inlined footnote as the note of its reading', () => {
    expect(parsePublishedReadings(`${GOSPEL} ( Читается (по желанию) на бдении.).`).readings).toMatchObject([
      { note: 'Читается (по желанию) на бдении.', isConditional: false, footnoteMarkers: [] },
    ]);
  });

  it('lists the readings of an inlined footnote last, as conditional', () => {
    expect(
      parsePublishedReadings(`${EPISTLE} ( ${CONDITIONAL_SENTENCE}). ${GOSPEL}.`).readings,
    ).toMatchObject([
      { ref: 'Гал. 5:22–6:2', isConditional: false },
      { ref: 'Лк. 6:17–23', isConditional: false },
      { ref: 'Мф. 11:27–30', isConditional: true },
      { ref: 'Гал. 5:22–6:2', isConditional: true },
    ]);
  });

  it('ends an unparenthesized condition at the next label', () => {
    const text = `${GOSPEL}. ${CONDITIONAL_SENTENCE} Мч.: ${GOSPEL}.`;
    expect(parseField(text, 'isConditional')).toEqual([false, true, true, false]);
  });

  it('reads the service, label and condition from the sentence of a note', () => {
    expect(parseFootnoteReadings(CONDITIONAL_SENTENCE, 'liturgy').readings).toMatchObject([
      { service: 'matins', label: null, note: `${CONDITION}.` },
      { service: 'liturgy', label: 'преподобного', note: `${CONDITION}.` },
    ]);
  });

  it('ignores a pericope that a note mentions without verses', () => {
    expect(parseFootnoteReadings('Оно (Лк., 76 зач.) уже прочитано.', 'liturgy')).toEqual({
      readings: [],
      misprints: [],
    });
  });
});

describe('misprints', () => {
  it.each(['Лк., 24 зач., VI, 17–231', 'Ин., 52 зач., XV, 17 – VI, 2', 'Лк., 24 зач.'])(
    'keeps «%s» as printed, without verses',
    (text) => {
      expect(parsePublishedReadings(text)).toMatchObject({
        readings: [{ ref: text, verseRanges: [] }],
        misprints: [text],
      });
    },
  );

  it('reports a reference to an unknown book', () => {
    expect(parsePublishedReadings(`${EPISTLE}. Лх., 24 зач., VI, 17–23.`).misprints).toEqual([
      'Лх., 24 зач., VI, 17–23.',
    ]);
  });

  it('gives a composite reading no verses when one part is misprinted', () => {
    expect(
      parseField(`Ев. составное: ${GOSPEL}; Ин., XIX, 31–371; Мф., XXVII, 55–61.`, 'verseRanges'),
    ).toEqual([[]]);
  });
});

describe('mutated input', () => {
  const PARAMETERS = { seed: 20_270_109, numRuns: 3000 };
  const PLAIN_TEXT = `Утр. – Ев. 3-е, ${GOSPEL}*. Лит. – ${EPISTLE}, и за среду: ${EPISTLE}. Ев. составное: ${GOSPEL}; Ин., XIX, 31–37.`;

  function createMutatedReadings(text: string, insertions: string[]): fc.Arbitrary<string> {
    return createMutatedText(text, fc.constantFrom('', ...insertions), 6);
  }

  it('never throws or returns a reversed range', () => {
    const text = `${PLAIN_TEXT} ( Если есть бдение, то на литургии – чтения дня и святого: ${EPISTLE}.)`;
    const property = fc.property(
      createMutatedReadings(text, [...'(){}*.,;:–09IХ\n', '{0}', 'Если ']),
      (mutatedText) => parseField(mutatedText, 'verseRanges').flat().every(isOrderedRange),
    );
    expect(fc.check(property, PARAMETERS).counterexample).toBeNull();
  });

  it('returns a reading or a misprint for any text that has a pericope number', () => {
    const property = fc.property(
      createMutatedReadings(`Прп.: ${EPISTLE}.`, [...'*.,;:–09IХя ']),
      (mutatedText) => {
        const { readings, misprints } = parsePublishedReadings(mutatedText);
        return !/\d зач\./.test(mutatedText) || readings.length + misprints.length > 0;
      },
    );
    expect(fc.check(property, PARAMETERS).counterexample).toBeNull();
  });

  it.each(['(', '1', 'I, 1', ', 1', '*', ': ', 'Если ', 'На вечерне ', 'на литургии – чтения дня и '])(
    'finishes on a separator of 20,000 repetitions of «%s»',
    (fragment) => {
      expect(parseField(`${EPISTLE}. ${fragment.repeat(20_000)} ${GOSPEL}`, 'pericopeNumber')).toEqual([
        213, 24,
      ]);
    },
  );
});
