import { useKeyEventListener } from 'expo-key-event';
import { useState } from 'react';

import type { KeyEvent, KeyEventSource } from '../core/dependencies/keyEvents';

const listeners = new Set<(event: KeyEvent) => void>();

/** The library receives keys through a hidden view that takes focus, so it listens only while there is a subscriber. */
export function useKeyEventSource(): KeyEventSource {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, eventType }) => listeners.forEach((listener) => listener({ code: key, type: eventType })),
    { listenOnMount: false, listenToRelease: true, preventReload: true },
  );

  function recreateFocusedView(): void {
    stopListening();
    if (listeners.size > 0) startListening();
  }

  const [source] = useState<KeyEventSource>({
    subscribe: (listener) => {
      listeners.add(listener);
      recreateFocusedView();
      return () => {
        listeners.delete(listener);
        recreateFocusedView();
      };
    },
    restoreFocus: recreateFocusedView,
  });
  return source;
}
