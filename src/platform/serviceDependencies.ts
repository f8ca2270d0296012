import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import type { ServiceDependencies } from '../core/dependencies/appDependencies';
import { SERVER_IDS } from '../core/settings/settings';
import { documentFileStore } from './documentFileStore';

const serverUrlSchema = z.string('the app config has no server URL; start Metro with "npm run dev"');
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ serverUrls: z.record(z.enum(SERVER_IDS), serverUrlSchema) }),
});
const appConfig = appConfigSchema.parse(Constants.expoConfig);

export const appVersion = appConfig.version;

/** The app and the headless tasks share one file store, and therefore its file locks. */
export const serviceDependencies: ServiceDependencies = {
  fileStore: documentFileStore,
  // Expo installs `expo/fetch` as the global. Its signal cancels the native request until the body has arrived.
  fetch: (url, options) => fetch(url, options),
  getCurrentTime: () => new Date(),
  serverUrls: appConfig.extra.serverUrls,
  deviceLocale: getLocales()[0].languageTag,
};
