import { listMonthFastSeasons } from '../monthFeasts';

it('has only the Nativity Fast in a Russian December', () => {
  expect(listMonthFastSeasons('ru', '2026-12')).toEqual(['nativityFast']);
});

it('has Christmastide too in a Romanian December', () => {
  expect(listMonthFastSeasons('ro', '2026-12')).toEqual(['nativityFast', 'christmastide']);
});
