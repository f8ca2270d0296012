import type { KeyEvent } from '../../dependencies/keyEvents';
import { createPageKeyFilter } from '../pageKeys';
import type { KeySource } from '../pageKeys';

function countTurns(...events: [timeMs: number, type: KeyEvent['type'], source?: KeySource][]): number {
  const filterKey = createPageKeyFilter();
  return events.filter(([timeMs, type, source = 'system']) =>
    filterKey({ code: 'PageDown', type }, source, timeMs),
  ).length;
}

it.each([
  ['ArrowRight', 1],
  ['ArrowDown', 1],
  ['PageDown', 1],
  ['Space', 1],
  ['ArrowLeft', -1],
  ['ArrowUp', -1],
  ['PageUp', -1],
  ['KeyA', null],
])('maps %s to the step %s', (code, expectedStep) => {
  expect(createPageKeyFilter()({ code, type: 'press' }, 'system', 0)).toBe(expectedStep);
});

it('turns twice for two quick strokes', () => {
  expect(countTurns([0, 'press'], [40, 'release'], [80, 'press'])).toBe(2);
});

it('turns once for a key that repeats while it is held', () => {
  expect(countTurns([0, 'press'], [500, 'press'], [1000, 'press'], [1500, 'press'])).toBe(1);
});

it('turns once when both sources report one stroke', () => {
  expect(countTurns([0, 'press'], [20, 'release'], [60, 'press', 'document'])).toBe(1);
});

it('turns for a later stroke from the other source', () => {
  expect(countTurns([0, 'press'], [20, 'release'], [400, 'press', 'document'])).toBe(2);
});

it('turns again after a release was lost', () => {
  expect(countTurns([0, 'press'], [5000, 'press'])).toBe(2);
});
