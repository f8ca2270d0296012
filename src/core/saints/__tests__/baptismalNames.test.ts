import { listBaptismalDays } from '../baptismalNames';
import { listCommemoratedPersons } from '../commemoratedPersons';

jest.mock('../commemoratedPersons', () => {
  const actual = jest.requireActual<typeof import('../commemoratedPersons')>('../commemoratedPersons');
  return { listCommemoratedPersons: jest.fn(actual.listCommemoratedPersons) };
});

describe('listBaptismalDays', () => {
  it('covers days 8 to 16 after the birth', () => {
    expect(listBaptismalDays('2026-12-11', null).map(({ daysAfterBirth }) => daysAfterBirth)).toEqual([
      8, 9, 10, 11, 12, 13, 14, 15, 16,
    ]);
  });

  it('lists the saints of the eighth day first', () => {
    expect(listBaptismalDays('2026-12-11', 'male')[0]).toMatchObject({
      date: '2026-12-19',
      persons: [{ id: 'nikolay-chudotvorets' }],
    });
  });

  it('lists only women for a girl', () => {
    const persons = listBaptismalDays('2026-09-20', 'female').flatMap((day) => day.persons);
    expect(new Set(persons.map(({ gender }) => gender))).toEqual(new Set(['female']));
  });

  it('gives the nearest following day when all nine have no saint', () => {
    for (let dayIndex = 0; dayIndex < 10; dayIndex += 1)
      jest.mocked(listCommemoratedPersons).mockReturnValueOnce([]);
    expect(listBaptismalDays('2026-12-11', null).map(({ daysAfterBirth }) => daysAfterBirth)).toEqual([18]);
  });

  it('omits the Dormition, which has only a feast and icons', () => {
    expect(listBaptismalDays('2026-08-20', null)[0]?.date).toBe('2026-08-29');
  });
});
