import type { FoldingFeature, FoldPostureSource } from '../../src/core/dependencies/foldPosture';

/** A hinge across the middle of the window. F8 folds and unfolds the device. */
export function createSimulatedFoldPosture(isInitiallyHalfFolded: boolean): FoldPostureSource {
  const listeners = new Set<(feature: FoldingFeature) => void>();
  let isHalfFolded = isInitiallyHalfFolded;

  function getFeature(): FoldingFeature {
    const hingeOffset = Math.round(window.innerHeight / 2);
    return {
      state: isHalfFolded ? 'halfOpened' : 'flat',
      orientation: 'horizontal',
      bounds: { left: 0, top: hingeOffset, right: window.innerWidth, bottom: hingeOffset },
    };
  }

  function notifyListeners(): void {
    for (const listener of listeners) listener(getFeature());
  }

  window.addEventListener('resize', notifyListeners);
  window.addEventListener('keydown', ({ code }) => {
    if (code !== 'F8') return;
    isHalfFolded = !isHalfFolded;
    notifyListeners();
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(getFeature());
      return () => void listeners.delete(listener);
    },
  };
}
