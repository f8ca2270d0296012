import type { KeyEventSource } from '../../src/core/dependencies/keyEvents';

export const windowKeyEvents: KeyEventSource = {
  subscribe(listener) {
    const controller = new AbortController();
    // Capturing, because a focused button stops the propagation of Space.
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', ({ code }) => listener({ code, type: 'press' }), options);
    window.addEventListener('keyup', ({ code }) => listener({ code, type: 'release' }), options);
    return () => controller.abort();
  },
  restoreFocus() {
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    window.focus();
  },
};

let backListeners: (() => void)[] = [];

window.addEventListener('keydown', ({ code }) => {
  if (code === 'Escape') backListeners.at(-1)?.();
});

/** Escape stands in for Android's Back. */
export function interceptEscapeKey(listener: () => void): () => void {
  backListeners.push(listener);
  return () => {
    backListeners = backListeners.filter((otherListener) => otherListener !== listener);
  };
}
