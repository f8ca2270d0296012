import { addDays } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { listCommemoratedPersons } from './commemoratedPersons';
import type { Gender, Person } from './person';

export interface BaptismalDay {
  date: IsoDate;
  daysAfterBirth: number;
  persons: Person[];
}

const FIRST_DAY_AFTER_BIRTH = 8;
const LAST_DAY_AFTER_BIRTH = 16;

/**
 * The saints of days 8 to 16 after `birthDate`, without the days that have none.
 * When all nine have none, the result is the nearest following day that has any.
 */
export function listBaptismalDays(birthDate: IsoDate, gender: Gender | null): BaptismalDay[] {
  const days: BaptismalDay[] = [];
  for (let offset = FIRST_DAY_AFTER_BIRTH; offset <= LAST_DAY_AFTER_BIRTH || days.length === 0; offset += 1) {
    const date = addDays(birthDate, offset);
    const persons = listCommemoratedPersons(date).filter(
      (person) => gender === null || person.gender === gender,
    );
    if (persons.length > 0) days.push({ date, daysAfterBirth: offset, persons });
  }
  return days;
}
