import { describeOccasion, describePerson, summarizePerson } from '../describePerson';
import { listPersonCommemorations } from '../loadPersons';
import { getPerson } from './getPerson';

describe('describePerson', () => {
  it.each([
    [
      'sergiy-radonezhskiy',
      'Преподобный Сергий, игумен Радонежский, всея Руси чудотворец. Время кончины – 1392\u00a0г.',
    ],
    [
      'kseniya-milasskaya',
      'Преподобная Ксения Миласская, диакониса. В миру – Евсевия. Время жизни – V\u00a0в.',
    ],
    ['iliya-07-20', 'Пророк Илия Фесвитянин. Время жизни – IX\u00a0в. до Р. Х.'],
    ['mikhail-archangel', 'Архангел Михаил.'],
  ])('describes %s', (personId, expectedDescription) => {
    expect(describePerson(getPerson(personId))).toBe(expectedDescription);
  });
});

describe('summarizePerson', () => {
  it('gives sanctity, office and time', () => {
    expect(summarizePerson(getPerson('agafon-pecherskiy'))).toBe(
      'Преподобный · в Дальних пещерах · XIII–XIV\u00a0вв.',
    );
  });
});

describe('describeOccasion', () => {
  it('names every occasion but the plain memorial', () => {
    expect(listPersonCommemorations(getPerson('ioann-zlatoust')).map(describeOccasion)).toEqual([
      undefined,
      'Преставление',
      'Перенесение мощей',
      'Собор трех святителей',
    ]);
  });
});
