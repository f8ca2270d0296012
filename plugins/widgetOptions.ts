import type { WidgetFamily } from 'expo-widgets';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { HOUR_MS } from '../src/core/date/durations';
import { WIDGET_FONTS } from '../widgets/android/widgetFonts';
import type { AndroidWidgetName, IosWidgetName } from '../widgets/widgetNames';
import { DEFAULT_PICKER_TEXTS, getAndroidStringName } from './nativeStrings';
import type { PickerId } from './nativeStrings';

function defineIosWidget(name: IosWidgetName, pickerId: PickerId, supportedFamilies: WidgetFamily[]) {
  const { title, description } = DEFAULT_PICKER_TEXTS[pickerId];
  return { name, displayName: title, description, ios: { supportedFamilies, contentMarginsDisabled: true } };
}

export const IOS_WIDGETS = [
  defineIosWidget('DayWidget', 'readings', ['systemSmall', 'systemMedium']),
  defineIosWidget('BedsideWidget', 'bedside', ['systemLarge']),
  defineIosWidget('DayFeastWidget', 'feast', ['accessoryRectangular', 'accessoryInline']),
  defineIosWidget('WeekFeastsWidget', 'week', ['accessoryRectangular']),
];

type AndroidWidgetSize = Pick<Widget, 'minWidth' | 'minHeight' | 'targetCellWidth' | 'targetCellHeight'>;

function defineAndroidWidget(name: AndroidWidgetName, pickerId: PickerId, size: AndroidWidgetSize): Widget {
  return {
    ...size,
    name,
    label: `@string/${getAndroidStringName(pickerId, 'title')}`,
    description: `@string/${getAndroidStringName(pickerId, 'description')}`,
    previewImage: `./assets/widgets/${name}.png`,
    resizeMode: 'horizontal|vertical',
    // Alarms drive the updates. This period only restarts them if the system has dropped one.
    updatePeriodMillis: 3 * HOUR_MS,
  };
}

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: Object.values(WIDGET_FONTS).map(({ file }) => `./node_modules/${file}` as const),
  widgets: [
    defineAndroidWidget('SmallDayWidget', 'day', {
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
    }),
    defineAndroidWidget('MediumDayWidget', 'readings', {
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
    }),
    defineAndroidWidget('BedsideWidget', 'bedside', {
      minWidth: '250dp',
      minHeight: '250dp',
      targetCellWidth: 4,
      targetCellHeight: 3,
    }),
  ],
};
