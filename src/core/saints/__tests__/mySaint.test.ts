import { createMySaintFixture } from '../../../../test/fixtures/createMySaintFixture';
import { groupEntriesByNameDay, listUpcomingNameDays } from '../myNameDays';
import { upsertMySaint, validateMySaint } from '../mySaint';

const CURRENT_TIME = new Date('2026-11-22T10:00:00Z');
const storedEntry = createMySaintFixture(1, { personLabel: 'Крёстный Коля' });

describe('validateMySaint', () => {
  it.each([
    ['one character', 'Я', []],
    ['60 characters', 'я'.repeat(60), []],
    ['60 characters outside the Basic Multilingual Plane', '😇'.repeat(60), []],
    ['61 characters', 'я'.repeat(61), ['labelTooLong']],
    ['no character', '', ['labelRequired']],
    ['invisible characters only', ' \u200b\n', ['labelRequired']],
    ['a stored label in another case', 'КРЁСТНЫЙ коля', ['duplicate']],
    ['a stored label with other spacing', ' Крёстный   Коля ', ['duplicate']],
    ['a stored label without spaces', 'КрёстныйКоля', ['duplicate']],
    ['a stored label with е for ё', 'Крестный Коля', ['duplicate']],
  ])('validates a label of %s', (_description, personLabel, expectedErrors) => {
    expect(validateMySaint(createMySaintFixture(2, { personLabel }), [storedEntry])).toEqual(expectedErrors);
  });

  it('requires a saint', () => {
    expect(validateMySaint(createMySaintFixture(2, { saintId: '' }), [])).toEqual(['saintRequired']);
  });

  it('accepts a stored label for another saint', () => {
    const draft = createMySaintFixture(2, { personLabel: 'Крёстный Коля', saintId: 'petr-mogila' });
    expect(validateMySaint(draft, [storedEntry])).toEqual([]);
  });

  it('does not count an entry as its own duplicate', () => {
    expect(validateMySaint(storedEntry, [storedEntry])).toEqual([]);
  });
});

describe('upsertMySaint', () => {
  it('appends a new entry with a trimmed label and the current time', () => {
    expect(
      upsertMySaint([storedEntry], createMySaintFixture(2, { personLabel: ' Дядя  Коля ' }), CURRENT_TIME),
    ).toMatchObject([storedEntry, { personLabel: 'Дядя Коля', createdAt: '2026-11-22T10:00:00.000Z' }]);
  });

  it('replaces the entry with the same id and retains createdAt', () => {
    expect(upsertMySaint([storedEntry], { ...storedEntry, relation: 'self' }, CURRENT_TIME)).toEqual([
      { ...storedEntry, relation: 'self' },
    ]);
  });

  it('rejects a duplicate', () => {
    const draft = createMySaintFixture(2, { personLabel: 'крёстный коля' });
    expect(() => upsertMySaint([storedEntry], draft, CURRENT_TIME)).toThrow('is invalid: duplicate');
  });
});

describe('listUpcomingNameDays', () => {
  it('lists the nearest first and an unknown saint last', () => {
    const entries = ['unknown', 'petr-mogila', 'nikolay-chudotvorets'].map((saintId, index) =>
      createMySaintFixture(index, { saintId }),
    );
    expect(listUpcomingNameDays(entries, '2026-11-22').map(({ memorial }) => memorial?.date)).toEqual([
      '2026-12-19',
      '2027-01-13',
      undefined,
    ]);
  });
});

describe('groupEntriesByNameDay', () => {
  it('has only the dates on which a saint of the entries is commemorated', () => {
    expect(groupEntriesByNameDay([storedEntry], ['2026-12-18', '2026-12-19'])).toEqual(
      new Map([['2026-12-19', [storedEntry]]]),
    );
  });
});
