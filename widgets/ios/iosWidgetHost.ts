import { createWidget } from 'expo-widgets';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetHost } from '../../src/core/dependencies/widgetHost';
import { getDayFeastContent, getWeekFeastsContent } from '../../src/core/widget/lockScreenContent';
import type { WidgetContent, WidgetTimeline } from '../../src/core/widget/widgetTimeline';
import type { IosWidgetName } from '../widgetNames';
import { HomeScreenLayout } from './HomeScreenLayout';
import { LockScreenLayout } from './LockScreenLayout';

/** Stores the layout together with its entries, so that after an app update neither is older than the other. */
function publishWidget<Props extends object>(
  name: IosWidgetName,
  layout: (props: Props, environment: WidgetEnvironment) => JSX.Element,
  entries: WidgetTimeline['standard'],
  getProps: (content: WidgetContent) => Props,
): void {
  // WidgetKit draws its redacted placeholder with the initial props, and a layout throws without props.
  createWidget(name, layout, getProps(entries[0].content)).updateTimeline(
    entries.map(({ startTimeMs, content }) => ({ date: new Date(startTimeMs), props: getProps(content) })),
  );
}

export const iosWidgetHost: WidgetHost = {
  // WidgetKit renders every entry in advance, within a small memory limit.
  timelineDayCount: 14,
  showTimeline: ({ standard, bedside }) => {
    publishWidget('DayWidget', HomeScreenLayout, standard, (content) => content);
    publishWidget('BedsideWidget', HomeScreenLayout, bedside, (content) => content);
    publishWidget('DayFeastWidget', LockScreenLayout, standard, getDayFeastContent);
    publishWidget('WeekFeastsWidget', LockScreenLayout, standard, getWeekFeastsContent);
  },
};
