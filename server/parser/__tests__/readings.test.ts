import type { DayEntry } from '../../../src/core/day/dayEntry';
import { parseDayFixture, SERVICE_LINES } from './parserFixtures';

const calendarText = `<p>Свт. Вавилы (250). Прп. Авива (V).</p>
<p class="reading">Утр. – Ин., 1 зач., I, 1–2*. Лит. – Рим., 2 зач., II, 1–2. Свт.: Евр., 3 зач., <a href="https://example.org">III, 1–2</a>.</p>
<p class="m-note">Литургия св. Василия Великого.</p>
<div class="notes"><p>* Чтения свт. Вавилы читаются, если ему служат. Если совершается полиелейная служба прп. Авива,
то на утрене читается Евангелие от Матфея, 4 зач., IV, 1–2, а на литургии – чтения дня и преподобного: Гал., 5 зач., V, 1–2.</p></div>`;

const ORDER_LINES = [
  'Служба свт. Вавилы шестеричная (А). Бывает полиелейная служба свт. Вавилы (Б) и полиелейная служба прп. Авива (В).',
  ...['А. На утрене канон.', 'На Литургии блаженны.', 'Апостол и Евангелие – дня и святителя.'],
  ...[
    'Б. На утрене полиелей. Евангелие святителя.',
    'На Литургии блаженны.',
    'Апостол и Евангелие – дня и святителя.',
  ],
  ...[
    'В. На утрене полиелей. Евангелие преподобного.',
    'На Литургии блаженны.',
    'Апостол и Евангелие – дня и св. Авива.',
  ],
];

const findPericope = (day: DayEntry, number: number) =>
  day.readings.find(({ pericopeNumber }) => pericopeNumber === number);

describe('readings of the calendar text', () => {
  const day = parseDayFixture(SERVICE_LINES, { calendarText });

  it('lists the readings that a note cites after the others', () => {
    expect(day.readings.map(({ ref }) => ref)).toEqual([
      'Ин. 1:1–2',
      'Рим. 2:1–2',
      'Евр. 3:1–2',
      'Мф. 4:1–2',
      'Гал. 5:1–2',
    ]);
  });

  it('gives a marked reading its own condition', () => {
    expect(findPericope(day, 1)?.note).toBe('Чтения свт. Вавилы читаются, если ему служат.');
  });

  it('gives a cited reading the condition of its sentence', () => {
    expect(findPericope(day, 5)?.note).toBe('Если совершается полиелейная служба прп. Авива.');
  });

  it('finds the same readings without class names', () => {
    const bareText = calendarText.replace(/ class="[^"]*"/g, '');
    expect(parseDayFixture(SERVICE_LINES, { calendarText: bareText }).readings).toEqual(day.readings);
  });

  it('appends the service notes to the preamble under a caption', () => {
    expect(day.preambleHtml).toBe(
      '<p>3. Прп. Авива.</p><aside><p><b><i>Из календаря.</i></b> Литургия св. Василия Великого.</p></aside>',
    );
  });

  it('takes the Liturgy from a service note', () => {
    expect(day.liturgyType).toBe('basil');
  });

  it('computes the readings of a day without calendar text', () => {
    const { readings } = parseDayFixture(SERVICE_LINES, { date: '2026-10-05' });
    expect(readings.map(({ ref }) => ref)).toContain('Лк. 3:19–22');
  });
});

describe('the orders of a reading', () => {
  const day = parseDayFixture(ORDER_LINES, { calendarText });

  it.each([
    ['a Matins Gospel to the order of its saint that has one', 1, ['B']],
    ['an ordinary reading to every order', 2, null],
    ['a labelled reading to the orders that prescribe it', 3, ['A', 'B']],
    ['a cited reading to the order of the saint that its condition names', 5, ['C']],
  ])('assigns %s', (_, pericopeNumber, expectedOrderIds) => {
    expect(findPericope(day, pericopeNumber)?.orderIds).toEqual(expectedOrderIds);
  });

  it('assigns a computed reading to the order that serves its commemoration', () => {
    const lines = ['Служба мч. Вавилы (А) или служба свт. Николая (Б).', 'А. На вечерне.', 'Б. На вечерне.'];
    expect(findPericope(parseDayFixture(lines, { date: '2026-12-19' }), 335)?.orderIds).toEqual(['B']);
  });

  it('excludes an order that cites other pericopes', () => {
    const lines = ORDER_LINES.with(3, 'Апостол и Евангелие – дня и святителя (Евр., 9 зач.).');
    expect(findPericope(parseDayFixture(lines, { calendarText }), 3)?.orderIds).toEqual(['B']);
  });

  it('assigns no order to a cited reading whose saint has none', () => {
    expect(findPericope(parseDayFixture(ORDER_LINES.slice(0, 7), { calendarText }), 4)?.orderIds).toBeNull();
  });
});
