import { getLocalDate } from '../core/date/isoDate';
import type { Services } from './createServices';
import type { SyncResult } from './daySync';

/** Syncs the stored edition from the stored server. Resolves to null before the user has confirmed them. */
export async function runBackgroundSync(services: Services): Promise<SyncResult | null> {
  const { edition, server, welcomeDone } = await services.settings.load();
  if (!welcomeDone) return null;
  services.setServerChoice(server);
  return services.syncUpcomingDays({ edition, today: getLocalDate(services.getCurrentTime()) });
}
