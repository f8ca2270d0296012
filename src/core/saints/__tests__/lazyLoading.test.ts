import { createMySaintFixture } from '../../../../test/fixtures/createMySaintFixture';
import { groupEntriesByNameDay, listUpcomingNameDays } from '../myNameDays';

jest.mock('../data/persons/01.json', () => {
  throw new Error('person records must not be loaded');
});

it('marks a name day without loading person records', () => {
  expect(groupEntriesByNameDay([createMySaintFixture(1)], ['2026-12-19']).size).toBe(1);
});

it('lists no upcoming name day for an empty My saints without loading person records', () => {
  expect(listUpcomingNameDays([], '2026-12-19')).toEqual([]);
});
