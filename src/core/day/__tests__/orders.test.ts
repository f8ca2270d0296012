import {
  createDayFixture,
  createDaySaintFixture,
  createOrderFixture,
} from '../../../../test/fixtures/createDayFixture';
import { createReadingFixture } from '../../../../test/fixtures/createReadingFixture';
import type { DayEntry } from '../dayEntry';
import { applyOrder } from '../orders';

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
  readings: [
    createReadingFixture('LUK 1:1', { ref: 'shared', orderIds: null }),
    createReadingFixture('LUK 1:1', { ref: 'only A', orderIds: ['A'] }),
    createReadingFixture('LUK 1:1', { ref: 'only B', orderIds: ['B'] }),
  ],
  saints: [createDaySaintFixture('first'), createDaySaintFixture('second', { served: true })],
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
