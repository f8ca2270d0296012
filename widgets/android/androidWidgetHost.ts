import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import type { WidgetInfo } from 'react-native-android-widget';

import { widgetAlarmModule } from '../../modules/widget-alarm/widgetAlarmModule';
import type { ServiceDependencies } from '../../src/core/dependencies/appDependencies';
import type { WidgetHost } from '../../src/core/dependencies/widgetHost';
import type { WidgetTimeline } from '../../src/core/widget/widgetTimeline';
import { createServices } from '../../src/domain/createServices';
import { refreshWidgets } from '../../src/domain/widgetRefresh';
import { ANDROID_WIDGET_NAMES } from '../widgetNames';
import { renderCurrentEntry } from './renderCurrentEntry';

/** Draws the current entry and sets the alarm for the next. The bedside boundaries include all the others. */
async function updateWidget({ widgetName, widgetId }: WidgetInfo, timeline: WidgetTimeline): Promise<void> {
  const nextEntry = timeline.bedside[1];
  if (nextEntry) await widgetAlarmModule.scheduleUpdate(nextEntry.startTimeMs);
  await requestWidgetUpdateById({
    widgetName,
    widgetId,
    renderWidget: (widgetInfo) => renderCurrentEntry(timeline, widgetInfo),
  });
}

export const androidWidgetHost: WidgetHost = {
  // The timeline is computed again at each alarm.
  timelineDayCount: 1,
  showTimeline: async (timeline) => {
    const widgets = await Promise.all(ANDROID_WIDGET_NAMES.map((widgetName) => getWidgetInfo(widgetName)));
    await Promise.all(widgets.flat().map((widgetInfo) => updateWidget(widgetInfo, timeline)));
  },
};

/** The library runs this headless task for one widget when that widget is added, resized or asked to update. */
export function defineWidgetTask(dependencies: ServiceDependencies): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const services = createServices(dependencies);
    const host: WidgetHost = {
      ...androidWidgetHost,
      showTimeline: (timeline) => updateWidget(widgetInfo, timeline),
    };
    await refreshWidgets(services, host, await services.settings.load());
  });
}
