import { createDayFixture, createOrderFixture } from '../../../../test/fixtures/createDayFixture';
import type { DayEntry, OrderId, Reading } from '../dayEntry';
import { applyOrder } from '../orders';

function createReading(ref: string, orderIds: OrderId[] | null): Reading {
  return {
    kind: 'gospel',
    service: 'liturgy',
    ref,
    pericopeNumber: null,
    label: null,
    note: null,
    orderIds,
    verseRanges: [],
  };
}

const DAY: DayEntry = createDayFixture({
  hasOrders: true,
  defaultOrder: 'B',
  sections: [],
  orders: {
    A: createOrderFixture({
      feastTitle: 'Первая память',
      feastSign: 3,
      colour: 'blue',
      servedSaintIds: ['first'],
    }),
    B: createOrderFixture({ servedSaintIds: ['second'] }),
  },
  readings: [createReading('shared', null), createReading('only A', ['A']), createReading('only B', ['B'])],
  saints: ['first', 'second'].map((id) => ({
    id,
    name: id,
    served: id === 'second',
    personIds: [],
    feastSign: 0,
    printedSign: null,
  })),
});

it('uses the default order when none is requested', () => {
  expect(applyOrder(DAY, null).orderId).toBe('B');
});

it('uses the default order when the day lacks the requested one', () => {
  expect(applyOrder(DAY, 'D').orderId).toBe('B');
});

it('takes title, sign and colour from the order', () => {
  expect(applyOrder(DAY, 'A')).toMatchObject({ feastTitle: 'Первая память', feastSign: 3, colour: 'blue' });
});

it("omits another order's readings", () => {
  expect(applyOrder(DAY, 'A').readings.map(({ ref }) => ref)).toEqual(['shared', 'only A']);
});

it("marks the order's saints as served", () => {
  expect(applyOrder(DAY, 'A').saints.map(({ served }) => served)).toEqual([true, false]);
});

it("does not show the default order's printed sign on another order", () => {
  const day: DayEntry = { ...DAY, printedSign: { symbol: '†)', colour: 'blue' } };

  expect(applyOrder(day, 'A').printedSign).toBeNull();
});
