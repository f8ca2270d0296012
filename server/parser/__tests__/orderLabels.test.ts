import { listOrders } from '../../../src/core/day/orders';
import { createOrderLines, parseDayFixture } from './parserFixtures';

function parseLabels(firstClause: string, secondClause: string): string[] {
  const day = parseDayFixture([
    `${firstClause} (А). ${secondClause} (Б).`,
    ...createOrderLines('А'),
    ...createOrderLines('Б'),
  ]);
  return listOrders(day).map(({ order }) => order.label);
}

describe('order labels', () => {
  it.each([
    ['свт. Тихона, патриарха Московского', 'Свт. Тихону'],
    ['свт. Луки исп.', 'Свт. Луке'],
    ['прп. Никона', 'Прп. Никону'],
    ['блж. Ксении', 'Блж. Ксении'],
    ['блгв. вел. кн. Андрея', 'Блгв. Андрею'],
    ['в честь обретения мощей блж. Матроны', 'Блж. Матроне'],
    ['прпп. Кирилла и Марии', 'Преподобным'],
    ['свв. первоверховных апостолов Петра и Павла', 'Апостолам'],
    ['в честь Донской иконы Божией Матери', 'Донской иконе'],
    ['в честь иконы Божией Матери, именуемой «Всецарица»', 'Иконе „Всецарица“'],
    ['Собора Тверских святых', 'Тверским святым'],
    ['Отцов Поместного Собора', 'Отцам Собора'],
    ['Погребения Божией Матери', 'Погребению'],
  ])('labels the service «%s» as «%s»', (subject, expectedLabel) => {
    expect(parseLabels('Служба мч. Вавилы', `Полиелейная служба ${subject}`)[1]).toBe(expectedLabel);
  });

  it('labels the plain Sunday service', () => {
    const labels = parseLabels(
      'Воскресная служба поется со службой мч. Вавилы (без праздничного знака)',
      'Воскресная служба поется с полиелейной службой прп. Авива',
    );
    expect(labels).toEqual(['Воскресная', 'Прп. Авиву']);
  });

  it('labels the Alleluia service and its alternative', () => {
    const labels = parseLabels(
      'Служба с «Бог Господь…» (служба мч. Вавилы)',
      'Аллилуйная служба (мч. Вавилы)',
    );
    expect(labels).toEqual(['С „Бог Господь“', 'Аллилуйная']);
  });

  it('tells two services of one saint apart by rank', () => {
    expect(parseLabels('Служба мч. Вавилы шестеричная', 'Полиелейная служба мч. Вавилы')).toEqual([
      'Шестеричная',
      'Полиелейная',
    ]);
  });

  it('names both saints of a combined service', () => {
    const labels = parseLabels(
      'Бденная служба ап. Фомы',
      'Бденная служба ап. Фомы в соединении с полиелейной службой прп. Авива',
    );
    expect(labels).toEqual(['Ап. Фоме', 'Фоме и Авиву']);
  });

  it('tells namesakes apart by epithet', () => {
    const labels = parseLabels(
      'Полиелейная служба прп. Нила Сорского',
      'Полиелейная служба прп. Нила Столобенского',
    );
    expect(labels).toEqual(['Нилу Сорскому', 'Нилу Столобенскому']);
  });

  it('numbers orders that nothing tells apart', () => {
    expect(parseLabels('Служба мч. Вавилы', 'Служба мч. Вавилы')).toEqual(['Вариант 1', 'Вариант 2']);
  });
});
