export const NO_BREAK_SPACE = '\u00a0';

/** Reused, because the browser updates every range that exists on each DOM change. */
export const sharedRange = document.createRange();

export function createElement(
  tagName: string,
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  if (className) element.className = className;
  element.append(...children);
  return element;
}

export function getLineHeight(element: Element): number {
  return parseFloat(getComputedStyle(element).lineHeight);
}

/** The elements that `TextAnchor.paragraphIndex` counts. */
export function listParagraphs(container: HTMLElement): HTMLElement[] {
  return Array.from(container.querySelectorAll<HTMLElement>('h2, p'));
}

export function listTextNodes(element: Element): Text[] {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const textNodes: Text[] = [];
  while (walker.nextNode()) textNodes.push(walker.currentNode as Text);
  return textNodes;
}

/** Finds the character at `characterOffset` of the joined `textNodes`; null when it is past their end. */
export function locateCharacter(
  textNodes: Text[],
  characterOffset: number,
): { node: Text; offset: number } | null {
  let offset = characterOffset;
  for (const node of textNodes) {
    if (offset < node.length) return { node, offset };
    offset -= node.length;
  }
  return null;
}
