import type { FoldingFeature } from '../../dependencies/foldPosture';
import { getHalfFoldedSplit } from '../halfFoldedSplit';

const HALF_FOLDED: FoldingFeature = {
  state: 'halfOpened',
  orientation: 'horizontal',
  bounds: { left: 0, top: 330, right: 841, bottom: 343 },
};

it('splits a half-folded window at its hinge', () => {
  expect(getHalfFoldedSplit(HALF_FOLDED, 673)).toEqual({ hingeTop: 330, hingeBottom: 343 });
});

it('does not split a flat device', () => {
  expect(getHalfFoldedSplit({ ...HALF_FOLDED, state: 'flat' }, 673)).toBeNull();
});

it('does not split at a vertical hinge', () => {
  expect(getHalfFoldedSplit({ ...HALF_FOLDED, orientation: 'vertical' }, 673)).toBeNull();
});

it('does not split a split-screen window that ends at the hinge', () => {
  expect(getHalfFoldedSplit(HALF_FOLDED, 343)).toBeNull();
});
