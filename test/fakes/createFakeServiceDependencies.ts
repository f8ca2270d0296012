import { editionSchema } from '../../src/core/day/dayEntry';
import type { DayEntry } from '../../src/core/day/dayEntry';
import type { ServiceDependencies } from '../../src/core/dependencies/appDependencies';
import type { ServerId, Settings } from '../../src/core/settings/settings';
import { FakeDayApi } from './FakeDayApi';
import { FakeFileStore } from './FakeFileStore';

const SERVER_URLS = { europe: 'https://europe.example', russia: 'https://russia.example' };

export interface FakeServiceOptions {
  /** Published on both servers. */
  days?: DayEntry[];
  /** Written to the settings file. */
  settings?: Partial<Settings>;
  fileStore?: FakeFileStore;
  /** Local time unless it has an offset. */
  currentTime?: string;
  deviceLocale?: string;
}

export interface FakeServiceDependencies extends ServiceDependencies {
  fileStore: FakeFileStore;
  servers: Record<ServerId, FakeDayApi>;
  publishDays: (days: DayEntry[]) => void;
  setCurrentTime: (time: string) => void;
  setOffline: (isOffline: boolean) => void;
  /** The requests to both servers since the previous call, without pings. */
  takeRequests: () => string[];
}

async function routeRequest(api: FakeDayApi, url: string): Promise<object | null> {
  const [edition, resource, date = ''] = url.replace(/^.*\/v1\//, '').split('/');
  if (resource === 'manifest') return api.manifest(editionSchema.parse(edition));
  if (resource === 'days') return api.day(editionSchema.parse(edition), date);
  await api.ping();
  return {};
}

/** An in-memory device with a manual clock, whose `fetch` reaches two `FakeDayApi` servers. */
export function createFakeServiceDependencies(options: FakeServiceOptions = {}): FakeServiceDependencies {
  const { days = [], settings, fileStore = new FakeFileStore(), deviceLocale = 'ru-RU' } = options;
  let currentTime = options.currentTime ?? '2026-11-22T10:00';
  const servers = { europe: new FakeDayApi(), russia: new FakeDayApi() };

  function publishDays(publishedDays: DayEntry[]): void {
    for (const server of Object.values(servers)) server.publishDays(publishedDays);
  }

  publishDays(days);
  if (settings) fileStore.files.set('settings.json', JSON.stringify({ schemaVersion: 1, data: settings }));

  return {
    fileStore,
    deviceLocale,
    servers,
    publishDays,
    serverUrls: SERVER_URLS,
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime: (time) => {
      currentTime = time;
    },
    setOffline: (isOffline) => {
      for (const server of Object.values(servers)) server.isFailing = isOffline;
    },
    takeRequests: () =>
      Object.values(servers)
        .flatMap(({ requests }) => requests.splice(0))
        .filter((path) => path !== 'ping'),
    fetch: async (url) => {
      if (typeof url !== 'string') throw new TypeError(`url must be a string, received ${typeof url}`);
      const body = await routeRequest(
        url.startsWith(SERVER_URLS.europe) ? servers.europe : servers.russia,
        url,
      );
      return new Response(JSON.stringify(body ?? {}), { status: body ? 200 : 404 });
    },
  };
}
