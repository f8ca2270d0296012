export interface KeyEvent {
  /** A DOM `KeyboardEvent.code` value, such as `ArrowRight`, `PageDown` or `Space`. */
  code: string;
  /** `press` can repeat while the key is held. */
  type: 'press' | 'release';
}

/** Hardware keyboards, and pedals, which the system treats as keyboards. */
export interface KeyEventSource {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (event: KeyEvent) => void) => () => void;
  /** Takes key focus back after a WebView or a sheet has taken it. */
  restoreFocus: () => void;
}
