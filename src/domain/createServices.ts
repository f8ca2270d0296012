import type { ServiceDependencies } from '../core/dependencies/appDependencies';
import { createDayCache } from '../data/local/dayCache';
import { createMySaintRepository } from '../data/local/mySaintRepository';
import { createOrderChoiceRepository } from '../data/local/orderChoiceRepository';
import { createReadingPositionRepository } from '../data/local/readingPositionRepository';
import { createSettingsRepository } from '../data/local/settingsRepository';
import type { StorageContext } from '../data/local/userFile';
import { createHttpDayApi } from '../data/remote/httpDayApi';
import { createDayDownloader } from './dayDownloader';
import { createDayRefresher } from './dayRefresher';
import { createDaySync } from './daySync';
import { createManifestService } from './manifestService';
import { createServerPool } from './serverPool';
import type { ServiceListeners } from './serviceListeners';

export type Services = ReturnType<typeof createServices>;

/** Connects storage and network. Performs no I/O itself. */
export function createServices(dependencies: ServiceDependencies, listeners: ServiceListeners = {}) {
  const { fileStore, getCurrentTime, serverUrls, deviceLocale } = dependencies;
  const storage: StorageContext = {
    fileStore,
    getCurrentTime,
    onStorageProblem: (problem) => listeners.onStorageProblem?.(problem),
  };
  const apis = {
    europe: createHttpDayApi(dependencies.fetch, serverUrls.europe),
    russia: createHttpDayApi(dependencies.fetch, serverUrls.russia),
  };
  const servers = createServerPool(apis, (serverId) => listeners.onActiveServer?.(serverId));
  const dayCache = createDayCache(fileStore, getCurrentTime);
  const manifests = createManifestService(servers, fileStore, getCurrentTime, listeners);
  const downloader = createDayDownloader(servers, dayCache, listeners);
  const daySync = createDaySync(manifests, downloader);
  const refresher = createDayRefresher({ manifests, downloader, daySync, getCurrentTime });

  return {
    getCurrentTime,
    settings: createSettingsRepository(storage, deviceLocale),
    mySaints: createMySaintRepository(storage),
    orderChoices: createOrderChoiceRepository(storage),
    readingPositions: createReadingPositionRepository(storage),
    setServerChoice: servers.setServerChoice,
    checkServers: servers.checkServers,
    expireManifests: manifests.expireManifests,
    readCachedDay: downloader.readCachedDay,
    refreshDay: refresher.refreshDay,
    syncUpcomingDays: daySync.syncUpcomingDays,
    readMonthSummaries: dayCache.readMonthSummaries,
    readCacheStatistics: dayCache.readStatistics,
    clearCache: downloader.clearCache,
  };
}
