import { Mutex } from 'async-mutex';

import type { WidgetHost } from '../core/dependencies/widgetHost';
import { buildWidgetTimeline, listTimelineDates } from '../core/widget/buildWidgetTimeline';
import type { WidgetSettings } from '../core/widget/buildWidgetTimeline';
import type { Services } from './createServices';

// Refreshes run in call order, so that a slow one cannot replace the timeline of newer settings.
const refreshMutex = new Mutex();

/** Gives `host` a timeline that starts now. Reads the cache and makes no request. */
export function refreshWidgets(
  services: Services,
  host: WidgetHost,
  settings: WidgetSettings,
): Promise<void> {
  return refreshMutex.runExclusive(async () => {
    const currentTime = services.getCurrentTime();
    const dayCount = host.timelineDayCount;
    const days = await Promise.all(
      listTimelineDates(currentTime, dayCount).map((date) =>
        services.readCachedDay({ edition: settings.edition, date }),
      ),
    );
    const cachedDays = days.filter((day) => day !== null);
    await host.showTimeline(buildWidgetTimeline({ currentTime, dayCount, settings, cachedDays }));
  });
}
