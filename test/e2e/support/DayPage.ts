import { expect } from '@playwright/test';
import type { FrameLocator, Locator, Page } from '@playwright/test';

export class DayPage {
  readonly frame: FrameLocator;
  readonly scrollView: Locator;
  readonly essentials: Locator;
  readonly dateButton: Locator;

  constructor(private readonly page: Page) {
    this.scrollView = page.getByTestId('day-scroll-view');
    this.frame = this.scrollView.frameLocator('iframe');
    this.essentials = page.getByRole('region', { name: 'Главное' });
    this.dateButton = page.getByRole('button', { name: 'Выбрать дату' });
  }

  /** A chip on a phone, an entry of the contents in a wide window. */
  getSectionTab(title: string): Locator {
    return this.page.getByRole('tab', { name: title, exact: true });
  }

  async jumpToSection(title: string): Promise<void> {
    await this.getSectionTab(title).click();
    await this.expectTopParagraph(title);
  }

  readScrollOffset(): Promise<number> {
    return this.scrollView.evaluate(({ scrollTop }) => scrollTop);
  }

  /** Scrolls as a user does, until the paragraph that starts with `prefix` is the first one in view. */
  async scrollToParagraph(prefix: string): Promise<void> {
    await expect(async () => {
      const paragraph = (await this.measureParagraphs()).find(({ text }) => text.startsWith(prefix));
      await this.scrollView.evaluate(
        (element, distance) => (element.scrollTop += distance),
        paragraph?.top ?? 0,
      );
      expect(Math.abs(paragraph?.top ?? Infinity)).toBeLessThan(1);
    }).toPass({ intervals: [150] });
  }

  async expectTopParagraph(prefix: string): Promise<void> {
    const readTopPrefix = async () =>
      (await this.measureParagraphs()).find(({ bottom }) => bottom > 1)?.text.slice(0, prefix.length);
    await expect.poll(readTopPrefix).toBe(prefix);
  }

  /** Resolves once the text has reflowed, so the new size must change the height of the document. */
  async resizeWindow(width: number, height: number): Promise<void> {
    const readDocumentHeight = () => this.frame.owner().evaluate(({ clientHeight }) => clientHeight);
    const previousHeight = await readDocumentHeight();
    await this.page.setViewportSize({ width, height });
    await expect.poll(readDocumentHeight).not.toBe(previousHeight);
  }

  /** Returns a function that asserts that the document has not been loaded again since this call. */
  async markDocument(): Promise<() => Promise<void>> {
    await this.frame
      .getByRole('heading')
      .first()
      .evaluate(() => (document.body.id = 'marked'));
    return () => expect(this.frame.locator('body')).toHaveId('marked');
  }

  /** Edges are relative to the top of the scroll view. */
  private async measureParagraphs(): Promise<{ text: string; top: number; bottom: number }[]> {
    const viewportTop = await this.scrollView.evaluate((element) => element.getBoundingClientRect().top);
    return this.frame
      .locator('article')
      .locator('h2, p')
      .evaluateAll((elements, originTop) => {
        const frameTop = (window.frameElement?.getBoundingClientRect().top ?? 0) - originTop;
        return elements.map((element) => {
          const { top, bottom } = element.getBoundingClientRect();
          return {
            text: element.textContent.replace(/\s/g, ' '),
            top: frameTop + top,
            bottom: frameTop + bottom,
          };
        });
      }, viewportTop);
  }
}
