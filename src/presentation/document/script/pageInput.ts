import { PAGE_KEY_STEPS } from '../../../core/document/pageKeys';
import type { PageStep } from '../../../core/document/pageKeys';
import { sendMessage } from './bridge';
import { findEventLink } from './links';

/** The share of the width, at each side, in which a tap turns the page. */
const EDGE_WIDTH_RATIO = 0.3;
const MIN_SWIPE_DISTANCE = 40;

function getTouchStep(start: PointerEvent, end: PointerEvent): PageStep | null {
  const deltaX = end.clientX - start.clientX;
  const deltaY = end.clientY - start.clientY;
  if (Math.hypot(deltaX, deltaY) >= MIN_SWIPE_DISTANCE) {
    if (Math.abs(deltaX) < Math.abs(deltaY)) return null;
    return deltaX < 0 ? 1 : -1;
  }
  if (findEventLink(start)) return null;
  const edgeWidth = window.innerWidth * EDGE_WIDTH_RATIO;
  if (end.clientX < edgeWidth) return -1;
  return end.clientX > window.innerWidth - edgeWidth ? 1 : null;
}

function reportKey(event: KeyboardEvent): void {
  // `code` is empty for keys that have no scan code.
  const code = event.key === ' ' ? 'Space' : event.key;
  if (!PAGE_KEY_STEPS[code]) return;
  event.preventDefault();
  if (event.repeat) return;
  sendMessage({ type: 'key', event: { code, type: event.type === 'keydown' ? 'press' : 'release' } });
}

export function reportPageInput(): void {
  let touchStart: PointerEvent | null = null;
  document.addEventListener('pointerdown', (event) => {
    touchStart = event.isPrimary ? event : null;
  });
  document.addEventListener('pointerup', (event) => {
    if (touchStart) sendMessage({ type: 'touch', step: getTouchStep(touchStart, event) });
    touchStart = null;
  });
  document.addEventListener('keydown', reportKey);
  document.addEventListener('keyup', reportKey);
}
