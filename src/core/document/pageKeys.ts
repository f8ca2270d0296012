import type { KeyEvent } from '../dependencies/keyEvents';

/** The change of the page index. */
export type PageStep = -1 | 1;

/** A key reaches the app through the system, through the focused document, or through both. */
export type KeySource = 'system' | 'document';

export const PAGE_KEY_STEPS: Partial<Record<string, PageStep>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  Space: 1,
};

/** A release is lost when focus moves, so a key that has not repeated for this long counts as released. */
const HOLD_TIMEOUT_MS = 1000;
/** The longest delay between two sources' reports of one key stroke. */
const DUPLICATE_INTERVAL_MS = 250;

interface KeyStroke {
  source: KeySource;
  isHeld: boolean;
  lastPressMs: number;
}

type PageKeyFilter = (event: KeyEvent, source: KeySource, timeMs: number) => PageStep | null;

/** The returned function gives a step once for each physical stroke of a page key, and otherwise null. */
export function createPageKeyFilter(): PageKeyFilter {
  const strokesByCode = new Map<string, KeyStroke>();

  return ({ code, type }, source, timeMs) => {
    const stroke = strokesByCode.get(code);
    if (type === 'release') {
      if (stroke) stroke.isHeld = false;
      return null;
    }
    if (stroke) {
      const elapsedMs = timeMs - stroke.lastPressMs;
      stroke.lastPressMs = timeMs;
      if (stroke.isHeld && elapsedMs < HOLD_TIMEOUT_MS) return null;
      if (source !== stroke.source && elapsedMs < DUPLICATE_INTERVAL_MS) return null;
    }
    strokesByCode.set(code, { source, isHeld: true, lastPressMs: timeMs });
    return PAGE_KEY_STEPS[code] ?? null;
  };
}
