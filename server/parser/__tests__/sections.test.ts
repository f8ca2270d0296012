import { listKinds, parseDayFixture, SERVICE_LINES, SUNDAY } from './parserFixtures';

const parseKinds = (body: string | string[]) => listKinds(parseDayFixture(body).sections);

describe('section openings', () => {
  it('splits an ordinary day into four sections', () => {
    expect(parseKinds(SERVICE_LINES)).toEqual(['vespers', 'matins', 'hours', 'liturgy']);
  });

  it('splits services that only line breaks separate', () => {
    expect(parseKinds(SERVICE_LINES.join('<br>'))).toEqual(['vespers', 'matins', 'hours', 'liturgy']);
  });

  it.each([
    ['На вседневной[4] вече\u0301рне стихиры.', 'vespers'],
    ['На литургии антифоны.', 'liturgy'],
    ['Нa утрeне канон (с латинскими a и e).', 'matins'],
    ['На 1-м и 6-м часах тропарь.', 'hours'],
    ['Кондаки на изобразительных обычные.', 'typika'],
    ['Чин полунощницы. Возглас.', 'midnightOffice'],
    ['Полунощница, утреня и часы с изобразительными – по обычаю.', 'midnightOffice+matins+hours+typika'],
    ['Вечерня с Литургией Преждеосвященных Даров обычная.', 'vespers+liturgy'],
    ['Поутру совершается последование царских часов.', 'hours'],
    ['Затем совершается Литургия свт. Василия, которая начинается вечерней.', 'vespers+liturgy'],
    ['На вечерне, с которой начинается Литургия, вход.', 'vespers+liturgy'],
    ['Начало утрени обычное.', 'matins'],
    ['Затем сразу – полунощница.', 'midnightOffice'],
    ['По 9-м часе – изобразительны.', 'typika'],
    ['Поутру совершаются часы 3-й и 6-й и изобразительны.', 'hours+typika'],
    ['В Великую Пятницу часы (см. в Триоди) и изобразительны совершаются утром.', 'hours+typika'],
    ['После благовеста приступают к <b>Литургии</b>.', 'liturgy'],
  ])('opens a section at «%s»', (line, expectedKinds) => {
    expect(parseKinds(['На повечерии канон.', line])).toEqual(['compline', expectedKinds]);
  });

  it.each([
    'На литии стихиры храма.',
    'Антифоны изобразительны.',
    'Литургия сегодня не совершается.',
    'Литургию в такой день совершать не положено.',
    'Примечание. На утрене совершается лития.',
    'Тропарь тот же. На утрене он повторяется.',
    '3-й час – Мф., зач. 1.',
  ])('opens no section at «%s»', (line) => {
    expect(parseKinds(['На вечерне стихиры.', line])).toEqual(['vespers']);
  });

  it('opens the Hours at a single hour after Matins', () => {
    expect(parseKinds(['Утреня.', '1-й час. Псалмы.', '3-й час. Псалмы.'])).toEqual(['matins', 'hours']);
  });

  it('counts a leading Ninth Hour as part of Vespers', () => {
    expect(parseKinds(['9-й час читается.', 'На вечерне стихиры.'])).toEqual(['vespers']);
  });

  it('leaves a Liturgy named before the first service in the preamble', () => {
    expect(parseKinds(['Литургия Преждеосвященных Даров.', 'На утрене канон.'])).toEqual(['matins']);
  });

  it('continues a combined section through the rubrics of its services', () => {
    const lines = ['Полунощница и утреня.', 'На утрене – кафизма 2-я. На 3-м часе – кафизма 3-я.'];
    expect(parseKinds(lines)).toEqual(['midnightOffice+matins+hours']);
  });

  it('gives a service of a combined heading the section that its own heading opens', () => {
    expect(parseKinds(['Часы, изобразительны и вечерня.', 'Вечерня. Стихиры.'])).toEqual([
      'hours+typika',
      'vespers',
    ]);
  });

  it('leaves text without any service in the preamble', () => {
    expect(parseDayFixture(['Все как вчера.']).preambleHtml).toBe(
      '<p>3. Прп. Авива.</p><p>Все как вчера.</p>',
    );
  });
});

describe('when a section is served', () => {
  const parseTimes = (lines: string[], date?: string) =>
    parseDayFixture(lines, { date }).sections.map(({ servedOn }) => servedOn);

  it('has only Vespers on the eve of a weekday', () => {
    expect(parseTimes(SERVICE_LINES)).toEqual(['eve', 'day', 'day', 'day']);
  });

  it('has Vespers and Matins on the eve of a Sunday', () => {
    expect(parseTimes(SERVICE_LINES, SUNDAY)).toEqual(['eve', 'eve', 'day', 'day']);
  });

  it('has Matins on the eve at a vigil', () => {
    expect(parseTimes(['Служба прп. Авива бденная.', ...SERVICE_LINES])).toEqual([
      'eve',
      'eve',
      'day',
      'day',
    ]);
  });

  it('has a second Vespers on the day itself', () => {
    expect(parseTimes([...SERVICE_LINES, 'Великая вечерня.']).at(-1)).toBe('day');
  });

  it('has a Presanctified Liturgy that precedes Matins on the eve', () => {
    const lines = ['На вечерне стихиры.', 'Литургия Преждеосвященных Даров.', 'Повечерие.', 'Утреня.'];
    expect(parseTimes(lines)).toEqual(['eve', 'eve', 'eve', 'day']);
  });

  it('follows a stated evening', () => {
    expect(parseTimes(['Утреня бывает в Неделю вечером.', 'Часы.'])).toEqual(['eve', 'day']);
  });

  it('has the Midnight Office of Pascha on the eve and its Matins on the day', () => {
    expect(parseTimes(['Чин полунощницы.', 'Утреня.'], '2026-04-12')).toEqual(['eve', 'day']);
  });
});
