// The system identifies a widget by its name: renaming one removes it from users' screens.

export type IosWidgetName = 'DayWidget' | 'BedsideWidget' | 'DayFeastWidget' | 'WeekFeastsWidget';

export const ANDROID_WIDGET_NAMES = ['SmallDayWidget', 'MediumDayWidget', 'BedsideWidget'] as const;

export type AndroidWidgetName = (typeof ANDROID_WIDGET_NAMES)[number];
