import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { DEV_PORTS } from '../../../dev/ports';
import type { IsoDate } from '../../../src/core/date/isoDate';
import type { DayEntry } from '../../../src/core/day/dayEntry';
import { createDefaultSettings, SERVER_IDS } from '../../../src/core/settings/settings';
import type { ServerId, Settings } from '../../../src/core/settings/settings';
import { createFakeServiceDependencies } from '../../fakes/createFakeServiceDependencies';

const SCRIPTURE_FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/scripture');
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

export interface LaunchOptions {
  /** The device's local time. Null leaves the browser's clock, which `page.clock` can control. */
  now?: string | null;
  locale?: string;
  /** Published on both servers. */
  days?: DayEntry[];
  /** Stored before the launch, with Welcome completed. Null is a new installation. */
  settings?: Partial<Settings> | null;
  /** Further stored files, by path. */
  files?: Record<string, string>;
  /** Further URL parameters of the preview. */
  parameters?: Record<string, string>;
  scriptureDirectory?: string;
  /** The origin of a running day server, which replaces both fake servers. */
  serverUrl?: string;
}

/** Drives the browser preview against two fake servers. */
export class PreviewApp {
  /** `servers`, `publishDays`, `setOffline` and `takeRequests` control and observe the fake servers. */
  readonly backend = createFakeServiceDependencies();

  constructor(readonly page: Page) {}

  async launch(options: LaunchOptions = {}): Promise<void> {
    const { now = '2026-11-22T10:00', locale = 'ru-RU', days = [], settings = {} } = options;
    const files = { ...options.files };
    if (settings !== null) {
      const data = { ...createDefaultSettings(locale), welcomeDone: true, ...settings };
      files['settings.json'] = JSON.stringify({ schemaVersion: 1, data });
    }
    await this.page.addInitScript((initialFiles) => {
      if (localStorage.length === 0) Object.assign(localStorage, initialFiles);
    }, files);

    this.backend.publishDays(days);
    await this.routeRequests(options.scriptureDirectory ?? SCRIPTURE_FIXTURE_DIRECTORY, options.serverUrl);
    const parameters = new URLSearchParams({
      locale,
      ...(now === null ? {} : { now }),
      ...options.parameters,
    });
    await this.page.goto(`${process.env.PREVIEW_URL}/?${parameters}`);
  }

  /** Kills the app and starts it again with its stored files. */
  async relaunch(): Promise<void> {
    await this.page.reload();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Opens the Tools row whose title is `title`, in the Russian interface. */
  async openTool(title: string): Promise<void> {
    await this.openTab('Инструменты');
    await this.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: IsoDate): Promise<void> {
    await this.page.locator('input[type=date]').fill(date);
    await this.page.getByTestId('confirm-date').click();
  }

  readFile(filePath: string): Promise<string | null> {
    return this.page.evaluate((key) => localStorage.getItem(key), filePath);
  }

  writeFile(filePath: string, text: string): Promise<void> {
    return this.page.evaluate((file) => localStorage.setItem(file.filePath, file.text), { filePath, text });
  }

  /** Every later write fails, as on a full disk. */
  async failWrites(): Promise<void> {
    await this.page.evaluate(
      `Storage.prototype.setItem = () => { throw new Error('no space left'); }; undefined`,
    );
  }

  /** Sends the app to the background for `duration` (`hh:mm:ss`). Needs `page.clock`. */
  async suspend(duration: string): Promise<void> {
    const setVisibility = (value: DocumentVisibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    await this.page.evaluate(setVisibility, 'hidden' as const);
    await this.page.clock.fastForward(duration);
    await this.page.evaluate(setVisibility, 'visible' as const);
  }

  async waitUntilCached(date: IsoDate, edition = 'ru'): Promise<void> {
    await this.page.waitForFunction((key) => key in localStorage, `cache/days/${edition}/${date}.json`);
  }

  private async routeRequests(scriptureDirectory: string, serverUrl?: string): Promise<void> {
    for (const serverId of SERVER_IDS) {
      await this.page.route(`http://*:${DEV_PORTS[serverId]}/**`, (route) =>
        this.forwardRequest(route, serverId, serverUrl),
      );
    }
    await this.page.route(`http://*:${DEV_PORTS.scripture}/**`, (route) => {
      const filePath = path.join(scriptureDirectory, path.basename(route.request().url()));
      return route.fulfill({
        headers: CORS_HEADERS,
        ...(existsSync(filePath) ? { path: filePath } : { status: 404 }),
      });
    });
    // A development server would reload the page through this socket when a source file changes.
    await this.page.routeWebSocket(/./, () => undefined);
  }

  private async forwardRequest(route: Route, serverId: ServerId, serverUrl?: string): Promise<void> {
    const fetchUrl = serverUrl === undefined ? this.backend.fetch : fetch;
    const url = (serverUrl ?? this.backend.serverUrls[serverId]) + new URL(route.request().url()).pathname;
    const response = await fetchUrl(url).catch(() => null);
    if (!response) return route.abort();
    return route.fulfill({
      status: response.status,
      headers: CORS_HEADERS,
      contentType: 'application/json',
      body: await response.text(),
    });
  }
}
