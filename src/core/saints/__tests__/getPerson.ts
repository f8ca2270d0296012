import { findPerson } from '../loadPersons';
import type { Person } from '../person';

export function getPerson(personId: string): Person {
  const person = findPerson(personId);
  if (!person) throw new Error(`personId "${personId}" has no record`);
  return person;
}
