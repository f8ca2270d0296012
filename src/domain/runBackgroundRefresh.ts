import type { WidgetHost } from '../core/dependencies/widgetHost';
import type { Services } from './createServices';
import { runBackgroundSync } from './runBackgroundSync';
import { refreshWidgets } from './widgetRefresh';

/** Syncs, then refreshes the widgets whatever the outcome. Resolves to false when the sync left days to download. */
export async function runBackgroundRefresh(services: Services, widgetHost: WidgetHost): Promise<boolean> {
  try {
    const result = await runBackgroundSync(services);
    return result === null || (result.outcome === 'completed' && result.failedCount === 0);
  } finally {
    await refreshWidgets(services, widgetHost, await services.settings.load());
  }
}
