import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAllCommemorations } from '../../calendar/russian/loadCommemorations';
import NAME_FORMS from '../data/nameForms.json';
import { findPerson, loadPersons } from '../loadPersons';
import { personRecordSchema } from '../person';
import { filterByName, getSearchIndex } from '../searchIndex';
import { getPerson } from './getPerson';

const persons = loadPersons();
const releasedIds = readFileSync(path.join(__dirname, 'releasedPersonIds.txt'), 'utf8').trim().split(/\s+/);

describe('person ids', () => {
  it('are unique', () => {
    expect(new Set(persons.map(({ id }) => id)).size).toBe(persons.length);
  });

  it('include every released id, because users have stored them', () => {
    expect(releasedIds.filter((id) => findPerson(id) === null)).toEqual([]);
  });

  it('are all listed in releasedPersonIds.txt', () => {
    const listedIds = new Set(releasedIds);
    expect(persons.filter(({ id }) => !listedIds.has(id))).toEqual([]);
  });
});

describe('person records', () => {
  it('conform to the schema', () => {
    expect(persons.filter((person) => !personRecordSchema.safeParse(person).success)).toEqual([]);
  });

  it('contain no ё or stress mark, which the search index does not normalize', () => {
    expect(persons.filter((person) => /[ёЁ\u0301]/.test(JSON.stringify(person)))).toEqual([]);
  });

  it('list exactly the commemorations that name them', () => {
    const personLinks = persons.flatMap(({ id, memorials }) =>
      memorials.map((memorial) => `${id} ${memorial}`),
    );
    const commemorationLinks = loadAllCommemorations().flatMap(({ id, personIds }) =>
      personIds.map((personId) => `${personId} ${id}`),
    );
    expect(personLinks.sort()).toEqual(commemorationLinks.sort());
  });

  it('hold all memorials of one person in one record', () => {
    expect(getPerson('nikolay-chudotvorets').memorials).toEqual([
      '12-06-nikolay-chudotvorets',
      '05-09-nikolay-relics',
      '07-29-nikolay-chudotvorets',
    ]);
  });

  it.each([
    ['dimitriy-donskoy', 'male', 'rightBelieving'],
    ['evfrosiniya-moskovskaya', 'female', 'monastic'],
  ])('give %s, who shares a commemoration, their own gender and sanctity', (id, gender, sanctity) => {
    expect(getPerson(id)).toMatchObject({ gender, sanctity });
  });

  it('give no woman a sanctity of the clergy', () => {
    const women = persons.filter(({ gender }) => gender === 'female');
    expect(women.filter(({ sanctity }) => /^(hier|apostle)/.test(sanctity))).toEqual([]);
  });

  it('have epithets that agree with the gender', () => {
    const oppositeEndings = { male: /[сц]кая/, female: /[сц]кий/ };
    expect(persons.filter(({ gender, epithet = '' }) => oppositeEndings[gender].test(epithet))).toEqual([]);
  });

  it('exist for every church name in nameForms.json', () => {
    expect(
      Object.keys(NAME_FORMS).filter((name) => filterByName(getSearchIndex(), name).length === 0),
    ).toEqual([]);
  });
});
