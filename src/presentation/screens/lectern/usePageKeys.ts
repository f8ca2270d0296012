import { useEffect, useEffectEvent, useState } from 'react';

import type { KeyEvent } from '../../../core/dependencies/keyEvents';
import { createPageKeyFilter } from '../../../core/document/pageKeys';
import type { KeySource, PageStep } from '../../../core/document/pageKeys';
import { useDependencies } from '../../hooks/useDependencies';

/** Calls `onTurn` once for each stroke of a page key. Returns the handler for the document's key events. */
export function usePageKeys(isEnabled: boolean, onTurn: (step: PageStep) => void): (event: KeyEvent) => void {
  const { keyEvents } = useDependencies();
  const [filterKey] = useState(createPageKeyFilter);

  function handleKey(event: KeyEvent, source: KeySource) {
    const step = filterKey(event, source, performance.now());
    if (step && isEnabled) onTurn(step);
  }

  const handleSystemKey = useEffectEvent((event: KeyEvent) => handleKey(event, 'system'));
  useEffect(() => keyEvents.subscribe((event) => handleSystemKey(event)), [keyEvents]);

  useEffect(() => {
    if (isEnabled) keyEvents.restoreFocus();
  }, [isEnabled, keyEvents]);

  return (event) => handleKey(event, 'document');
}
