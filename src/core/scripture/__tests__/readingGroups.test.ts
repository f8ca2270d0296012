import { createReadingFixture } from '../../../../test/fixtures/createReadingFixture';
import {
  findGroupIndex,
  getReadingGroupId,
  groupReadings,
  listInitiallyExpandedIndexes,
} from '../readingGroups';

const SUNDAY_GROUPS = groupReadings(
  [
    createReadingFixture('MRK 16:9', { service: 'matins' }),
    ...['EPH 4:1', 'LUK 8:41', 'PHP 2:5', 'LUK 10:38'].map((notation) => createReadingFixture(notation)),
  ],
  getReadingGroupId,
);

describe('groupReadings', () => {
  it('groups by service and splits the Liturgy into Epistles and Gospels', () => {
    expect(SUNDAY_GROUPS.map(({ id, readings }) => [id, ...readings.map(({ ref }) => ref)])).toEqual([
      ['matins', 'Мк. 16:9'],
      ['apostle', 'Еф. 4:1', 'Флп. 2:5'],
      ['gospel', 'Лк. 8:41', 'Лк. 10:38'],
    ]);
  });
});

describe('findGroupIndex', () => {
  it('finds the requested group', () => {
    expect(findGroupIndex(SUNDAY_GROUPS, 'gospel')).toBe(2);
  });

  it('falls back to the Epistle when the day lacks the requested group', () => {
    expect(findGroupIndex(SUNDAY_GROUPS, 'hours')).toBe(1);
  });

  it('falls back to the first group on a day without an Epistle', () => {
    expect(findGroupIndex(SUNDAY_GROUPS.slice(0, 1), null)).toBe(0);
  });
});

describe('listInitiallyExpandedIndexes', () => {
  it.each([
    ['all of a small group', 2, null, [0, 1]],
    ['all of a small group whose first reading is requested', 2, 'Ин. 1:1', [0, 1]],
    ['only a later reading that is requested', 2, 'Ин. 1:2', [1]],
    ['none of a large group', 12, null, []],
    ['only the requested reading of a large group', 12, 'Ин. 1:1', [0]],
  ])('expands %s', (_, length, requestedRef, expectedIndexes) => {
    const readings = Array.from({ length }, (_, index) => createReadingFixture(`JHN 1:${index + 1}`));
    expect(listInitiallyExpandedIndexes(readings, requestedRef)).toEqual(expectedIndexes);
  });
});
