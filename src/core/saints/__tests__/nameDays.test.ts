import { findNameDayAfterBirthday, findNameDays, suggestNames } from '../nameDays';

function listNameDayDates(text: string, year: number): string[] {
  return findNameDays(text, year).nameDays.map(({ date }) => date);
}

describe('findNameDays', () => {
  it.each(['Ксения', ' оксана ', 'Петрова Ксе́ния Ивановна'])('lists the dates of "%s" in order', (text) => {
    expect(listNameDayDates(text, 2027)).toEqual(['2027-02-06', '2027-03-20', '2027-06-06']);
  });

  it('groups the namesakes of one date, the higher rank first', () => {
    expect(findNameDays('Ксения', 2027).nameDays[0]?.persons.map(({ id }) => id)).toEqual([
      'kseniya-peterburgskaya',
      'kseniya-milasskaya',
    ]);
  });

  it('reports the church name of a civil form', () => {
    expect(findNameDays('Егор', 2027).substitutions).toEqual([{ form: 'Егор', churchName: 'Георгий' }]);
  });

  it('requires a whole name', () => {
    expect(listNameDayDates('Ксен', 2027)).toEqual([]);
  });
});

describe('findNameDayAfterBirthday', () => {
  const { nameDays } = findNameDays('Ксения', 2027);

  it.each([
    ['on a name day', '1990-06-06', '2027-06-06'],
    ['between two name days', '1990-03-21', '2027-06-06'],
    ['after the last name day', '1990-12-31', '2027-02-06'],
    ['on 29 February', '2000-02-29', '2027-03-20'],
  ])('handles a birthday %s', (_description, birthDate, expectedDate) => {
    expect(findNameDayAfterBirthday(nameDays, birthDate)?.date).toBe(expectedDate);
  });
});

describe('suggestNames', () => {
  it('lists church names before civil forms', () => {
    expect(suggestNames('Дар')).toEqual(['Дария', 'Дарья', 'Дарина']);
  });
});
