import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZE } from '../../../src/core/theme/metrics';

const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'focus-order-semantics',
  'frame-title',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Screens beneath the current one, icons, and the focus guards that the browser's modal adds. */
const UNEXPOSED_ELEMENTS = '[aria-hidden=true], [role=presentation]:empty';

// The three functions below run in a frame, and return the text of each element at fault.

function listSmallTargets(minSize: number): string[] {
  const controls = document.querySelectorAll('input, [role=button], [role=link], [role=radio], [role=tab]');
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (!control.checkVisibility() || Math.round(Math.min(width, height)) >= minSize) return [];
    return `${control.ariaLabel ?? control.textContent} (${width} x ${height})`;
  });
}

/** A horizontal scroll view and a line with an ellipsis may hold wider text. */
function listOverflowingTexts(): string[] {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowX === 'auto',
  );
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const texts: string[] = [];
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode as Text;
    if (!parentElement?.checkVisibility() || scrollViews.some((view) => view.contains(parentElement)))
      continue;
    if (getComputedStyle(parentElement).textOverflow === 'ellipsis') continue;
    range.selectNode(walker.currentNode);
    const { left, right } = range.getBoundingClientRect();
    if (left < 0 || right > innerWidth) texts.push(data);
  }
  return texts;
}

/** The words that continue on the next line without a hyphen. */
function listBrokenWords(): string[] {
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const words: string[] = [];
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    // The range skips the first letter, whose rectangles include a soft hyphen drawn before it.
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{M}\d]{3,}/gu)) {
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) words.push(word);
    }
  }
  return words;
}

async function listAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode covers same-origin frames without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(UNEXPOSED_ELEMENTS)
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Describes each fault of the page and of its documents. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const faults = await listAxeViolations(page);
  for (const frame of page.frames()) {
    const textsByFault = {
      'small target': await frame.evaluate(listSmallTargets, SIZE.touchTarget),
      'horizontal overflow': await frame.evaluate(listOverflowingTexts),
      'broken word': await frame.evaluate(listBrokenWords),
    };
    for (const [fault, texts] of Object.entries(textsByFault))
      faults.push(...texts.map((text) => `${fault}: ${text}`));
  }
  return faults;
}
