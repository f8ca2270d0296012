import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { commonMessages } from '../../src/core/i18n/messages/commonMessages';
import type { PreviewApp } from '../../test/e2e/support/PreviewApp';
import type { Appearance, Scene } from './scene';
import { SCENE_DATES } from './sceneContent';
import type { SceneContent } from './sceneContent';

const SETTLE_INTERVAL_MS = 120;

type Role = Parameters<Page['getByRole']>[0];

/** Runs in a frame. Returns its markup once its fonts are loaded and the next frame is painted. */
async function readPaintedMarkup(): Promise<string> {
  await document.fonts.ready;
  await new Promise((resolve) => window.top?.requestAnimationFrame(() => setTimeout(resolve)));
  return document.body.innerHTML;
}

/** The actions that scenes are written in. Of several matching elements, each uses the first. */
export class SceneDriver {
  readonly page: Page;

  constructor(
    readonly app: PreviewApp,
    private readonly appearance: Appearance,
  ) {
    this.page = app.page;
  }

  async openScene(scene: Scene, content: SceneContent): Promise<void> {
    const { language, theme } = this.appearance;
    const { date = SCENE_DATES.twoOrders, time = '10:00' } = scene;
    this.app.backend.setOffline(scene.network === 'offline');
    if (scene.network === 'stalled') this.suspendDayRequests();
    await this.app.launch({
      ...content,
      now: `${date}T${time}`,
      locale: language,
      settings: { edition: 'ru', ...this.appearance, ...scene.settings },
      files: scene.files,
      // The widget gallery takes its theme from the URL.
      parameters: { theme, ...scene.parameters },
    });
    await scene.open(this, language);
    await this.waitUntilSettled();
  }

  /** Resolves once the page and its documents have stopped changing. */
  async waitUntilSettled(): Promise<void> {
    let previousMarkup: string | null = null;
    const isUnchanged = async () => {
      const markups = await Promise.all(this.page.frames().map((frame) => frame.evaluate(readPaintedMarkup)));
      const isEqual = markups.join() === previousMarkup;
      previousMarkup = markups.join();
      return isEqual;
    };
    await expect.poll(isUnchanged, { intervals: [SETTLE_INTERVAL_MS], timeout: 20_000 }).toBe(true);
  }

  suspendDayRequests(): void {
    for (const server of Object.values(this.app.backend.servers)) server.suspendRequests(/days/);
  }

  findByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  /** Searches the topmost document: the lectern's when it is open, otherwise the Day screen's. */
  findInDocument(selector: string): Locator {
    return this.page.locator('iframe').last().contentFrame().locator(`${selector}:visible`).first();
  }

  waitForDocument(): Promise<void> {
    return this.findInDocument('p').waitFor();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.findText(text).waitFor();
  }

  async scrollToText(text: string): Promise<void> {
    await this.findText(text).scrollIntoViewIfNeeded();
    await this.waitUntilSettled();
  }

  pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.findByRole(role, name).click();
  }

  fillField(name: string, text: string): Promise<void> {
    return this.findByRole('textbox', name).fill(text);
  }

  openTab(tabName: keyof typeof commonMessages.ru.tabs): Promise<void> {
    return this.app.openTab(commonMessages[this.appearance.language].tabs[tabName]);
  }

  async openTool(title: string): Promise<void> {
    await this.openTab('Tools');
    await this.pressControl(new RegExp(`^${title}`));
  }

  private findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }
}
