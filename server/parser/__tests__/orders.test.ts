import { listOrders } from '../../../src/core/day/orders';
import { createOrderLines, listKinds, parseDayFixture, SERVICE_LINES } from './parserFixtures';

const header = 'Мч. Вавилы. Прп. Авива.';
const TWO_ORDERS = [...createOrderLines('А'), ...createOrderLines('Б')];
const DEDICATION_LIST = ['А. В храме Господском – тропарь храма.', 'Б. В храме Богородицы – кондак храма.'];

const parseOrderIds = (lines: string[]) => listOrders(parseDayFixture(lines)).map(({ id }) => id);

describe('order boundaries', () => {
  it('maps the Cyrillic letters to the Latin ids', () => {
    expect(parseOrderIds(['А', 'Б', 'В', 'Г'].flatMap((letter) => createOrderLines(letter)))).toEqual([
      'A',
      'B',
      'C',
      'D',
    ]);
  });

  it('does not take a lettered list of dedications for orders', () => {
    expect(parseOrderIds([...SERVICE_LINES, ...DEDICATION_LIST])).toEqual([]);
  });

  it('leaves a lettered list inside a declared order', () => {
    const day = parseDayFixture([
      'Служба мч. Вавилы (А) или служба прп. Авива (Б).',
      ...createOrderLines('А'),
      'Б. Если есть диакон, он кадит.',
      ...createOrderLines('Б'),
    ]);
    expect(day.orders?.A.sections.at(-1)?.html).toContain('Б. Если есть диакон');
  });

  it('starts the first order at the first service when its letter is not printed', () => {
    expect(parseOrderIds([...SERVICE_LINES, ...createOrderLines('Б')])).toEqual(['A', 'B']);
  });

  it("gives an order's text before its first service a section without kinds", () => {
    const lines = ['Б. Порядок аллилуйной службы обычный.', 'Кондаки на изобразительных обычные.'];
    const day = parseDayFixture([...createOrderLines('А'), ...lines]);
    expect(listKinds(day.orders?.B.sections)).toEqual(['', 'typika']);
  });

  it('includes a service that precedes the first letter in every order', () => {
    const day = parseDayFixture(['На вечерне стихиры.', 'А. На утрене канон.', 'Б. На утрене полиелей.']);
    expect(listKinds(day.orders?.B.sections)).toEqual(['vespers', 'matins']);
  });

  it('leaves text after the last order in its last section', () => {
    const day = parseDayFixture([...TWO_ORDERS, 'Завтра – заговенье.']);
    expect(day.orders?.B.sections.at(-1)?.html).toContain('Завтра – заговенье.');
  });
});

describe('order essentials', () => {
  const day = parseDayFixture(
    [
      'Служба мч. Вавилы не имеет праздничного знака (Б). Возможна и полиелейная служба прп. Авива (А).',
      ...TWO_ORDERS,
    ],
    { header },
  );

  it('makes the order that is declared first the default', () => {
    expect(day.defaultOrder).toBe('B');
  });

  it('describes the day by its default order', () => {
    expect(day).toMatchObject({ feastTitle: 'Мч. Вавилы', feastSign: 0, colour: 'red', sections: [] });
  });

  it('describes another order by its own clause', () => {
    expect(day.orders?.A).toMatchObject({
      label: 'Прп. Авиву',
      feastTitle: 'Прп. Авива',
      serviceRank: 'Полиелей',
      feastSign: 3,
      colour: 'green',
    });
  });

  it('serves in each order the saint of its clause', () => {
    const servedSaints = day.saints.filter(({ id }) => day.orders?.A.servedSaintIds.includes(id));
    expect(servedSaints.map(({ name }) => name)).toEqual(['Прп. Авива']);
  });

  it('gives a clause without a rank that of the preceding clause', () => {
    const lines = ['Порядок полиелейных служб мч. Вавилы (А) и прп. Авива (Б).', ...TWO_ORDERS];
    expect(parseDayFixture(lines, { header }).orders?.B).toMatchObject({ label: 'Прп. Авиву', feastSign: 3 });
  });

  it.each([
    ['the same paragraph', ' '],
    ['the next paragraph', '</p><p>'],
  ])('makes an unlettered regular service the default when %s adds order Б', (_, separator) => {
    const rankHtml = `Служба мч. Вавилы шестеричная.${separator}Приводим также порядок полиелейной службы прп. Авива (Б).`;
    expect(parseDayFixture([rankHtml, ...SERVICE_LINES, ...createOrderLines('Б')], { header })).toMatchObject(
      {
        defaultOrder: 'A',
        orders: { A: { feastSign: 1 }, B: { feastSign: 3 } },
      },
    );
  });

  it('reads a declared Latin B as the Cyrillic letter of the third order', () => {
    const rankLine = 'Служба мч. Вавилы (А), служба прп. Авива (Б) или бденная служба прп. Авива (B).';
    const lines = [rankLine, ...TWO_ORDERS, ...createOrderLines('В')];
    expect(parseDayFixture(lines, { header }).orders?.C?.feastSign).toBe(4);
  });

  it('names the rank of an Alleluia order', () => {
    const lines = ['Аллилуйная служба (мч. Вавилы) (Б) или служба с «Бог Господь» (А).', ...TWO_ORDERS];
    expect(parseDayFixture(lines, { header }).orders?.B.serviceRank).toBe('Аллилуйная служба');
  });

  it('ignores a letter that a rubric mentions', () => {
    const lines = [
      'Служба прп. Авива шестеричная.',
      'На вечерне кафизма, если вчера была бденная служба (А).',
    ];
    expect(parseDayFixture(lines).feastSign).toBe(1);
  });

  it('ignores a letter that a note mentions', () => {
    const lines = ['Примечание. Вчера могла быть полиелейная служба (Б).', ...TWO_ORDERS];
    expect(parseDayFixture(lines).defaultOrder).toBe('A');
  });
});
