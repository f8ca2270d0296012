import type { Commemoration } from '../../../src/core/calendar/commemoration';
import { findPersons } from '../../../src/core/saints/loadPersons';
import type { Person } from '../../../src/core/saints/person';
import { normalizeWording } from '../markup/normalizeWording';
import { listNameStems } from './saintNames';

type PrintedItem = Pick<Commemoration, 'personIds'> & { printedName: string };

const NOMINATIVE_ENDING = /[аеиоуыьюяй]{1,2}$/;

function getNameStem({ name }: Person): string {
  return name.replace(NOMINATIVE_ENDING, '');
}

function listPrintedStems({ printedName }: PrintedItem): string[] {
  return listNameStems(normalizeWording(printedName));
}

/** The persons of `group` whom `item` names and `group` does not. Empty unless `item` starts with one of them. */
function listSeparatedIds(group: PrintedItem, item: PrintedItem): string[] {
  const groupStems = listPrintedStems(group);
  const itemStems = listPrintedStems(item);
  const persons = findPersons(group.personIds).filter(
    (person) => itemStems.includes(getNameStem(person)) && !groupStems.includes(getNameStem(person)),
  );
  return persons.some((person) => getNameStem(person) === itemStems[0]) ? persons.map(({ id }) => id) : [];
}

/**
 * Where the official calendar prints one computed group as several items, only one of them is linked to it.
 * This moves the persons whom the other items name to those items.
 */
export function dividePersons<Item extends PrintedItem>(linkedItems: Item[]): Item[] {
  const items = linkedItems.map((item) => ({ ...item }));
  const groups = items.filter(({ personIds }) => personIds.length > 1);
  for (const item of items.filter(({ personIds }) => personIds.length === 0)) {
    const group = groups.find((candidate) => listSeparatedIds(candidate, item).length > 0);
    if (!group) continue;
    item.personIds = listSeparatedIds(group, item);
    group.personIds = group.personIds.filter((personId) => !item.personIds.includes(personId));
  }
  return items;
}
