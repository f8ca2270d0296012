import { parseDayFixture, SERVICE_LINES } from './parserFixtures';

const header = 'Понедельник. Апп. Фомы и Тита. Мч. Вавилы. Прп. Авива (с 2 ноября). Аллилуия.';
const calendarText =
  '<p>Седмица 25-я по Пятидесятнице. Прп. Вавилы (V). Апп. Фомы и Тита (I).</p><p>Мч. Вави&#769;лы (250)*; сщмч. Тита <em>Иванова</em> (1937).</p>';

const parseRank = (rankLine: string) =>
  parseDayFixture([rankLine, ...SERVICE_LINES], { header, calendarText });

describe('the list of saints', () => {
  it("has the calendar's commemorations, then those that only the header names, and no notices", () => {
    expect(parseRank('Служба обычная.').saints.map(({ name }) => name)).toEqual([
      'Прп. Вавилы (V)',
      'Апп. Фомы и Тита (I)',
      'Мч. Вави\u0301лы (250)',
      'Сщмч. Тита Иванова (1937)',
      'Прп. Авива (с 2 ноября)',
    ]);
  });

  it("does not take a transferred saint for the calendar's namesake", () => {
    const day = parseDayFixture(SERVICE_LINES, { header: 'Прп. Вавилы (с 2 ноября).', calendarText });
    expect(day.saints.at(-1)?.name).toBe('Прп. Вавилы (с 2 ноября)');
  });

  it('links an official name to the computed commemoration', () => {
    const day = parseDayFixture(SERVICE_LINES, {
      date: '2026-12-19',
      header: 'Свт. Николая.',
      calendarText: '<p>Свт. Николая, архиеп. Мир Ликийских (IV).</p>',
    });
    expect(day.saints).toEqual([
      expect.objectContaining({ id: '12-06-nikolay-chudotvorets', personIds: [expect.any(String)] }),
    ]);
  });

  it('links each of two namesakes to its own commemoration', () => {
    const day = parseDayFixture(SERVICE_LINES, {
      date: '2026-02-06',
      header: 'Пятница.',
      calendarText: '<p>Прп. Ксении (V). Блж. Ксении Петербургской (XIX).</p>',
    });
    expect(day.saints[1]?.id).toBe('01-24-kseniya-peterburgskaya');
  });

  it('divides the persons of a computed group among the items that print it', () => {
    const day = parseDayFixture(SERVICE_LINES, {
      date: '2026-11-24',
      header: 'Вторник.',
      calendarText: '<p>Вмч. Мины (IV). Мчч. Виктора и Стефаниды (II). Мч. Мины Нового Заморского (XX).</p>',
    });
    expect(day.saints.map(({ personIds }) => personIds)).toEqual([
      ['mina-kotuanskiy', 'vikentiy-avgustopolskiy'],
      ['viktor-11-11', 'stefanida-11-11'],
      [],
    ]);
  });

  it('is computed for a day without calendar text', () => {
    const day = parseDayFixture(SERVICE_LINES, { date: '2026-12-19', header: 'Суббота.' });
    expect(day.saints.map(({ id }) => id)).toContain('12-06-nikolay-chudotvorets');
  });
});

describe('served saints', () => {
  it.each([
    ['by name and title', 'Служба мч. Вавилы шестеричная.', ['Мч.']],
    ['by category', 'Служба апостолов и преподобного шестеричная.', ['Апп.', 'Прп.']],
    ['in a combined service', 'Служба мч. Вавилы совершается вместе со службой прп. Авива.', ['Мч.', 'Прп.']],
    ['but not a transferred one', 'Служба мч. Вавилы шестеричная. Служба прп. Авива переносится.', ['Мч.']],
  ])('are found %s', (_, rankLine, expectedTitles) => {
    const servedSaints = parseRank(rankLine).saints.filter(({ served }) => served);
    expect(servedSaints.map(({ name }) => name.split(' ')[0])).toEqual(expectedTitles);
  });
});

describe('the title', () => {
  it('starts with the eve of a feast although the rank paragraph names only the saint', () => {
    const lines = ['Служба прмц. Евгении без знака.', ...SERVICE_LINES];
    const day = parseDayFixture(lines, { date: '2026-01-06', header: 'Прмц. Евгении.' });
    expect(day.feastTitle).toMatch(/^Навечерие Рождества/);
  });
});

describe('the sign', () => {
  it.each([
    ['Служба мч. Вавилы не имеет праздничного знака.', 0],
    ['Служба мч. Вавилы шестеричная.', 1],
    ['Служба мч. Вавилы шестеричная. По желанию бывает бденная служба прп. Авива.', 1],
    ['Служба мч. Вавилы славословная.', 2],
    ['Полиелейная или бденная служба мч. Вавилы.', 3],
    ['Служба мч. Вавилы (без праздничного знака) совершается вместе с полиелейной службой прп. Авива.', 3],
    ['Совершается всенощное бдение в честь мч. Вавилы.', 4],
  ])('of «%s» is %i', (rankLine, expectedSign) => {
    expect(parseRank(rankLine).feastSign).toBe(expectedSign);
  });

  it('ignores a rank that a note mentions', () => {
    const lines = [
      'Примечание. Вчера была бденная служба.',
      'Служба прп. Авива шестеричная.',
      ...SERVICE_LINES,
    ];
    expect(parseDayFixture(lines).feastSign).toBe(1);
  });

  it('stays that of a great feast whose rank paragraph names only the vigil', () => {
    const lines = ['Совершается всенощное бдение.', ...SERVICE_LINES];
    expect(parseDayFixture(lines, { date: '2026-12-04', header: 'Пятница.' }).feastSign).toBe(6);
  });
});
