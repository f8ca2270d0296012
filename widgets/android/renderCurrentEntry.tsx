import type { JSX } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetTimeline } from '../../src/core/widget/widgetTimeline';
import { BedsideLayout } from './BedsideLayout';
import { DayLayout } from './DayLayout';

export function renderCurrentEntry(
  { standard, bedside }: WidgetTimeline,
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
): JSX.Element {
  return widgetName === 'BedsideWidget' ? (
    <BedsideLayout content={bedside[0].content} width={width} height={height} />
  ) : (
    <DayLayout content={standard[0].content} width={width} height={height} />
  );
}
