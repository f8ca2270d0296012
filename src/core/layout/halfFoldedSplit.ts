import type { FoldingFeature } from '../dependencies/foldPosture';

const MIN_HALF_HEIGHT = 120;

/** In dp from the top of the window. */
export interface HalfFoldedSplit {
  hingeTop: number;
  hingeBottom: number;
}

/** Null unless the device is half folded with a horizontal hinge that leaves a usable half on each side. */
export function getHalfFoldedSplit(
  feature: FoldingFeature | null,
  windowHeight: number,
): HalfFoldedSplit | null {
  if (feature?.state !== 'halfOpened' || feature.orientation !== 'horizontal') return null;
  const { top, bottom } = feature.bounds;
  const hasUsableHalves = top >= MIN_HALF_HEIGHT && windowHeight - bottom >= MIN_HALF_HEIGHT;
  return hasUsableHalves ? { hingeTop: top, hingeBottom: bottom } : null;
}
