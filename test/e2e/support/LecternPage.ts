import { expect } from '@playwright/test';
import type { FrameLocator, Locator, Page } from '@playwright/test';

/** Runs in the document. Omits a word unless all its ink, diacritics included, is inside the viewport. */
function collectVisibleWords(body: HTMLElement): string[] {
  const canvas = document.createElement('canvas').getContext('2d');
  const range = document.createRange();
  const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
  const words: string[] = [];
  while (canvas && walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    const { fontStyle, fontWeight, fontSize, fontFamily } = getComputedStyle(node.parentElement);
    canvas.font = `${fontStyle} ${fontWeight} ${fontSize} ${fontFamily}`;
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const ink = canvas.measureText(word);
      const isVisible = Array.from(range.getClientRects()).every(({ top, left, right }) => {
        const baseline = top + ink.fontBoundingBoxAscent;
        const fitsVertically =
          baseline >= ink.actualBoundingBoxAscent && baseline + ink.actualBoundingBoxDescent <= innerHeight;
        return fitsVertically && left >= 0 && right <= innerWidth;
      });
      if (isVisible) words.push(word);
    }
  }
  return words;
}

export function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

export class LecternPage {
  readonly frameElement: Locator;
  readonly frame: FrameLocator;
  readonly counter: Locator;

  constructor(private readonly page: Page) {
    this.frameElement = page.locator('iframe[title="Аналой"]');
    this.frame = this.frameElement.contentFrame();
    this.counter = page.getByText(/^\d+ из \d+$/);
  }

  /** Opens the lectern from the Day screen. */
  async open(): Promise<void> {
    await this.page.getByRole('button', { name: 'Аналой', exact: true }).click();
    await this.waitUntilReady();
  }

  async waitUntilReady(): Promise<void> {
    await expect.poll(() => this.readVisibleText()).not.toBe('');
  }

  async close(): Promise<void> {
    await this.page.getByRole('button', { name: 'Закрыть аналой' }).click();
  }

  /** The text that can be seen on the current page, without spaces. */
  async readVisibleText(): Promise<string> {
    return (await this.frame.locator('body').evaluate(collectVisibleWords)).join('');
  }

  /** Turns from the first page to the last. */
  async readAllPages(): Promise<string[]> {
    const pageCount = Number((await this.counter.innerText()).split(' ').at(-1));
    const pageTexts = [await this.readVisibleText()];
    while (pageTexts.length < pageCount) pageTexts.push(await this.turnPage());
    return pageTexts;
  }

  async expectPageNumber(pageNumber: number): Promise<void> {
    await expect(this.counter).toHaveText(new RegExp(`^${pageNumber} `));
  }

  /** Runs `action` and returns the visible text once it has changed. */
  async readTextAfter(action: () => Promise<unknown>): Promise<string> {
    const previousText = await this.readVisibleText();
    let text = previousText;
    await action();
    await expect
      .poll(async () => (text = await this.readVisibleText()), { intervals: [10] })
      .not.toBe(previousText);
    return text;
  }

  /** Returns the text of the new page. */
  turnPage(): Promise<string> {
    return this.readTextAfter(() => this.page.keyboard.press('ArrowRight'));
  }

  async jumpToSection(title: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Перейти к службе' }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: title }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
