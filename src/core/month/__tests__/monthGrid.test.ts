import { listMonthDates } from '../../date/isoMonth';
import { buildMonthGrid } from '../monthGrid';

function buildDayGrid(month: string): (number | null)[][] {
  const days = listMonthDates(month).map((date, index) => ({ date, day: index + 1 }));
  return buildMonthGrid(days).map((row) => row.map((cell) => cell?.day ?? null));
}

it('starts in the last column when the first day is a Sunday', () => {
  expect(buildDayGrid('2026-11')[0]).toEqual([null, null, null, null, null, null, 1]);
});

it('pads the last row', () => {
  expect(buildDayGrid('2026-12').at(-1)).toEqual([28, 29, 30, 31, null, null, null]);
});

it('has four rows for a common February that starts on Monday', () => {
  expect(buildDayGrid('2027-02')).toHaveLength(4);
});

it('includes 29 February in a leap year', () => {
  expect(buildDayGrid('2028-02').flat()).toContain(29);
});
