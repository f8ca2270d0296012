import type { CommemorationRecord } from '../calendar/commemorationRecord';
import { loadAllCommemorations } from '../calendar/russian/loadCommemorations';
import type { Person } from './person';

let personsById: Map<string, Person> | undefined;
let commemorationsById: Map<string, CommemorationRecord> | undefined;

/** A person is in the file of the month of their principal memorial. Metro bundles only literal paths. */
function loadPersonFiles(): Person[][] {
  return [
    require('./data/persons/01.json'),
    require('./data/persons/02.json'),
    require('./data/persons/03.json'),
    require('./data/persons/04.json'),
    require('./data/persons/05.json'),
    require('./data/persons/06.json'),
    require('./data/persons/07.json'),
    require('./data/persons/08.json'),
    require('./data/persons/09.json'),
    require('./data/persons/10.json'),
    require('./data/persons/11.json'),
    require('./data/persons/12.json'),
    require('./data/persons/movable.json'),
  ] as Person[][];
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The data files are evaluated on the first call. */
export function loadPersons(): Person[] {
  return loadPersonFiles().flat();
}

/** Null for an id that only a later release or a newer server knows. */
export function findPerson(personId: string): Person | null {
  personsById ??= indexById(loadPersons());
  return personsById.get(personId) ?? null;
}

/** Omits unknown ids. */
export function findPersons(personIds: string[]): Person[] {
  return personIds.flatMap((personId) => findPerson(personId) ?? []);
}

/** The commemorations that name `person`, the principal one first. */
export function listPersonCommemorations(person: Person): CommemorationRecord[] {
  const commemorations = (commemorationsById ??= indexById(loadAllCommemorations()));
  return person.memorials.flatMap((id) => commemorations.get(id) ?? []);
}
