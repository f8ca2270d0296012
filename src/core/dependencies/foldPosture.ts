/** A hinge as Jetpack WindowManager reports it. */
export interface FoldingFeature {
  state: 'flat' | 'halfOpened';
  orientation: 'horizontal' | 'vertical';
  /** In dp, relative to the window. */
  bounds: { left: number; top: number; right: number; bottom: number };
}

export interface FoldPostureSource {
  /** Reports the current hinge and each change; null when the window has none. Returns the function that unsubscribes. */
  subscribe: (listener: (feature: FoldingFeature | null) => void) => () => void;
}
