import { parseIsoDate } from '../../date/isoDate';
import { NEW_STYLE, OLD_STYLE } from '../calendarStyle';
import { getFestalPeriod } from '../festalPeriod';
import { getLiturgicalDate } from '../liturgicalDate';

function findPeriod(date: string, style = OLD_STYLE) {
  return getFestalPeriod(getLiturgicalDate(style, parseIsoDate(date)));
}

describe('getFestalPeriod', () => {
  it.each([
    ['2026-08-18', 'forefeast'],
    ['2026-08-19', 'feast'],
    ['2026-08-20', 'afterfeast'],
    ['2026-08-26', 'leavetaking'],
  ])('returns for %s the %s of the Transfiguration', (date, phase) => {
    expect(findPeriod(date)).toEqual({ feast: 'transfiguration', phase });
  });

  it('follows the calendar style', () => {
    expect(findPeriod('2026-12-25', NEW_STYLE)).toEqual({ feast: 'nativity', phase: 'feast' });
  });

  it.each([
    ['on the eighth day when Lent is far', '2024-02-22'],
    ['before Meatfare Saturday', '2025-02-21'],
    ['on Thursday when the feast is Meatfare Sunday', '2026-02-19'],
  ])('ends the Meeting %s', (_, date) => {
    expect(findPeriod(date)).toEqual({ feast: 'meeting', phase: 'leavetaking' });
  });

  it('has no forefeast of the Annunciation in Holy Week', () => {
    expect(findPeriod('2026-04-06')).toBeNull();
  });
});
