import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import type { OrderedDay } from '../../day/orders';
import { formatDayHeading } from '../formatDayHeading';

const DAY: OrderedDay = { ...createDayFixture(), orderId: 'B' };
const OPTIONS = { language: 'ru', today: '2026-11-22', isCompact: false, isNarrow: false } as const;

describe('formatDayHeading', () => {
  it('gives the weekday and the old-style date', () => {
    expect(formatDayHeading(DAY, OPTIONS)).toEqual({
      title: 'Воскресенье',
      subtitle: '9 ноября по старому стилю',
    });
  });

  it('adds the year when it is not the current one', () => {
    expect(formatDayHeading(DAY, { ...OPTIONS, today: '2027-01-01' }).title).toBe('Воскресенье, 2026');
  });

  it('gives the tone and the order when compact', () => {
    expect(formatDayHeading(DAY, { ...OPTIONS, isCompact: true }).subtitle).toBe('Глас 8 · порядок Б');
  });

  it('retains the date when compact on a day with no tone and no orders', () => {
    const day = { ...DAY, tone: null, orderId: null };
    expect(formatDayHeading(day, { ...OPTIONS, isCompact: true }).subtitle).toBe('9 ноября по старому стилю');
  });

  it('gives no old-style date in the Romanian edition', () => {
    expect(formatDayHeading({ ...DAY, edition: 'ro' }, { ...OPTIONS, language: 'ro' }).subtitle).toBe(
      '22 noiembrie 2026',
    );
  });
});
