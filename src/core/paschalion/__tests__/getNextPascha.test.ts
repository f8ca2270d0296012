import { getNextPascha } from '../getNextPascha';

it('returns the date itself on Pascha', () => {
  expect(getNextPascha('2026-04-12')).toBe('2026-04-12');
});

it("returns the next year's Pascha from the following day", () => {
  expect(getNextPascha('2026-04-13')).toBe('2027-05-02');
});
