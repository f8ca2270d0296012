import { listDates } from '../../../date/isoDate';
import { computeDay } from '../../computeDay';

function findSaints(year: number, name: string) {
  return listDates(`${year}-01-01`, `${year}-12-31`).flatMap((date) =>
    computeDay('ru', date)
      .saints.filter((saint) => saint.name.includes(name))
      .map(({ served }) => ({ date, served })),
  );
}

describe('dates of commemorations', () => {
  it.each([
    [2024, '2024-03-08'],
    [2025, '2025-03-09'],
  ])('lists the feast of 24 February, old style, in %i on %s', (year, date) => {
    expect(findSaints(year, 'Первое и второе обретение главы')).toMatchObject([{ date }]);
  });

  it.each([
    [2024, '2024-02-29'],
    [2025, '2025-02-28'],
  ])('lists St John Cassian once in %i, on old-style %s', (year, oldStyleDate) => {
    expect(
      findSaints(year, 'Кассиана Римлянина').map(({ date }) => computeDay('ru', date).oldStyleDate),
    ).toEqual([oldStyleDate]);
  });

  it('moves the Meeting from the first day of Lent to the Sunday before', () => {
    expect(findSaints(2010, 'Сретение Господа')).toEqual([{ date: '2010-02-14', served: true }]);
  });

  it('lists the kinsmen of the Lord on Monday when the Nativity is a Sunday', () => {
    expect(findSaints(2024, 'Иосифа Обручника')).toEqual([{ date: '2024-01-08', served: true }]);
  });
});

describe('transfers of a service', () => {
  it.each([
    ['from the first week of Lent to Saturday', 'Севастийском озере', '2024-03-22', '2024-03-23'],
    ['from Pascha to Bright Monday', 'Великомученика Георгия Победоносца', '2040-05-06', '2040-05-07'],
    ['from Trinity Saturday to Thursday', 'Третье обретение главы', '2025-06-07', '2025-06-05'],
    ['from a leavetaking to the day before', 'Мелании Римляныни', '2026-01-13', '2026-01-12'],
  ])('moves the service, but not the listing, %s', (_, name, listedDate, servedDate) => {
    expect(new Set(findSaints(Number(listedDate.slice(0, 4)), name))).toEqual(
      new Set([
        { date: listedDate, served: false },
        { date: servedDate, served: true },
      ]),
    );
  });
});

describe('precedence', () => {
  it.each([
    ['a Sunday of the Triodion displaces a minor saint', '2026-02-01', ['publican-sunday']],
    ['the Annunciation precedes Great Tuesday', '2026-04-07', ['03-25-annunciation', 'great-tuesday']],
    ['Pascha precedes the Annunciation', '2075-04-07', ['pascha', '03-25-annunciation']],
    ['the Forty Martyrs displace St John Climacus', '2026-03-22', ['03-09-forty-martyrs-of-sebaste']],
  ])('%s', (_, date, expectedIds) => {
    expect(
      computeDay('ru', date)
        .saints.filter(({ served }) => served)
        .map(({ id }) => id),
    ).toEqual(expectedIds);
  });
});
