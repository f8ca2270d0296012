import { formatClockTime, getBurnInOffset } from '../bedsideClock';

it('pads hours and minutes to two digits', () => {
  expect(formatClockTime(new Date(2026, 11, 4, 7, 5))).toBe('07:05');
});

it('moves the display by 2 to 5 dp every minute, also across the hour', () => {
  const distances = Array.from({ length: 60 }, (_, minute) => {
    const offset = getBurnInOffset(new Date(2026, 11, 3, 23, minute));
    const nextOffset = getBurnInOffset(new Date(2026, 11, 3, 23, minute + 1));
    return Math.hypot(nextOffset.x - offset.x, nextOffset.y - offset.y);
  });
  expect(distances.filter((distance) => distance < 2 || distance > 5)).toEqual([]);
});
