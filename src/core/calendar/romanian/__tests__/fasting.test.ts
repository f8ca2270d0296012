import { listDates } from '../../../date/isoDate';
import { computeDay } from '../../computeDay';

it.each([
  ['an ordinary Wednesday', '2026-10-07', 'fast', null],
  ['an ordinary Thursday', '2026-10-08', 'none', null],
  ['the Exaltation on a Monday', '2026-09-14', 'fast', 'Post, în orice zi a săptămânii ar cădea.'],
  ['the Protection on a Wednesday', '2025-10-01', 'fish', 'Dezlegare la pește.'],
  ['a Friday after Thomas Sunday', '2026-05-01', 'fish', 'Dezlegare la pește.'],
  ['the eve of the Nativity Fast', '2026-11-14', 'none', 'Lăsatul secului pentru Postul Nașterii Domnului.'],
  ['the first day of the Nativity Fast', '2026-11-15', 'fast', 'Începutul Postului Nașterii Domnului.'],
  ['14 November on a Friday', '2025-11-14', 'fast', 'Începutul Postului Nașterii Domnului.'],
  ['the Nativity on a Friday', '2026-12-25', 'none', 'Harți.'],
  ['Theophany on a Wednesday', '2027-01-06', 'none', 'Harți.'],
  ['Cheesefare Wednesday', '2026-02-18', 'dairy', 'Dezlegare la brânză, lapte, ouă și pește.'],
  ['the Annunciation in Lent', '2026-03-25', 'fish', 'Postul Sfintelor Paști. Dezlegare la pește.'],
  ['Great Friday', '2026-04-10', 'strict', 'Postul Sfintelor Paști.'],
])('states the fast of %s', (_, date, fast, fastNote) => {
  expect(computeDay('ro', date)).toMatchObject({ fast, fastNote });
});

describe('Nativity Fast', () => {
  it.each([
    ['a Saturday before the Entry', '2027-11-20', 'fast'],
    ['a Sunday after the Entry', '2026-11-22', 'fish'],
    ['a Monday with a sign', '2026-11-23', 'fish'],
    ['a Tuesday without a sign', '2026-11-24', 'fast'],
    ['a Friday with a sign', '2026-12-04', 'fast'],
    ['the Conception of the Theotokos on a Tuesday', '2025-12-09', 'fish'],
    ['a Sunday of the forefeast', '2026-12-20', 'fast'],
    ['Wednesday 2 December in the year of its override', '2026-12-02', 'fish'],
    ['Wednesday 2 December in another year', '2037-12-02', 'fast'],
  ])('states the fast of %s', (_, date, expectedFast) => {
    expect(computeDay('ro', date).fast).toBe(expectedFast);
  });
});

it('has no Apostles’ Fast when its first day would follow its last', () => {
  const fastNotes = listDates('2024-06-20', '2024-07-15').map((date) => computeDay('ro', date).fastNote);
  expect(fastNotes.filter((fastNote) => fastNote?.includes('Petru și Pavel'))).toEqual([]);
});
