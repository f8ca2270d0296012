import { getWeekday, SUNDAY } from '../../../date/dayNumber';
import { listDates, parseIsoDate } from '../../../date/isoDate';
import type { DayEntry } from '../../../day/dayEntry';
import { computePascha } from '../../../paschalion/computePascha';
import { groupByKey } from '../../../utils/groupByKey';
import { testYearInvariants } from '../../__tests__/yearInvariants';
import { getMenaionDay, NEW_STYLE } from '../../calendarStyle';
import { computeDay } from '../../computeDay';

const MAX_WIDGET_TITLE_LENGTH = 44;

/** The first year from 1900 for each civil date on which Pascha can fall in this century. */
const sampledYears = [
  ...groupByKey(
    Array.from({ length: 600 }, (_, index) => 1900 + index),
    (year) => getMenaionDay(NEW_STYLE, computePascha(year)),
  ),
]
  .filter(([paschaDay]) => paschaDay >= '04-04' && paschaDay <= '05-08')
  .map(([paschaDay, years]) => ({ paschaDay, year: Math.min(...years) }));

it('samples all 35 dates of Pascha', () => {
  expect(sampledYears).toHaveLength(35);
});

describe.each(sampledYears)('Pascha on $paschaDay, $year', ({ year }) => {
  let days: DayEntry[] = [];

  beforeAll(() => {
    days = listDates(`${year}-01-01`, `${year}-12-31`).map((date) => computeDay('ro', date));
  });

  testYearInvariants(() => days);

  it('gives no two Sundays the same title between one July and the next Triodion', () => {
    const titles = listDates(`${year - 1}-07-15`, `${year}-02-28`)
      .filter((date) => getWeekday(parseIsoDate(date)) === SUNDAY)
      .flatMap((date) => computeDay('ro', date).weekTitle ?? []);
    // A long winter reads the last Sundays of Matthew again.
    const repeatedTitles = titles.filter(
      (title, index) => titles.indexOf(title) !== index && !/1[345]-a/.test(title),
    );
    expect(repeatedTitles).toEqual([]);
  });

  it('precedes each long fast with its last day of unrestricted food', () => {
    const precedingNotes = days.flatMap(({ fastNote }, index) =>
      fastNote?.startsWith('Începutul')
        ? [days[index - 1]?.fastNote?.slice(0, 'Lăsatul secului'.length)]
        : [],
    );
    expect(new Set(precedingNotes)).toEqual(new Set(['Lăsatul secului']));
  });

  it('has a form of every heading that fits a widget', () => {
    const titles = days.map(({ feastTitle, shortTitle }) => shortTitle ?? feastTitle);
    expect(titles.filter((title) => title.length > MAX_WIDGET_TITLE_LENGTH)).toEqual([]);
  });
});
