import type { Fast } from '../day/dayEntry';
import type { Palette } from '../theme/palette';
import type { WidgetStyle } from './widgetSchedule';

/** A day in finished, localised text. A layout omits an empty string. */
export interface WidgetDay {
  /** `Завтра`. */
  relativeDay: string;
  /** `Завтра · 4 декабря / 21 ноября`. */
  dateLine: string;
  /** `Завтра · 4 дек`. */
  shortDateLine: string;
  dayOfMonth: string;
  /** `декабря`. */
  month: string;
  weekday: string;
  /** `Завтра · 21 ноября ст. ст.`, for a layout that shows the civil date elsewhere. */
  oldStyleLine: string;
  title: string;
  shortTitle: string;
  /** Below 1 when the small widget must reduce `shortTitle` to fit its longest word on a line. */
  shortTitleScale: number;
  /** The Typikon sign from polyeleos upwards, else 0. A Romanian sign is part of the titles instead. */
  feastSign: number;
  colourName: string;
  fast: Fast;
  fastName: string;
  /** `Голубой · пост, рыба`. */
  colourAndFast: string;
  readings: string;
  /** At most two references, for the small widget. */
  readingLines: string[];
}

/** Holds no null or undefined: iOS stores it in a property list, which has no such value. */
export interface WidgetContent extends WidgetDay {
  url: string;
  accessibilityLabel: string;
  weekTitle: string;
  weekLines: string[];
  palette: Palette;
  swatchOutline: string;
}

export interface WidgetEntry {
  startTimeMs: number;
  content: WidgetContent;
}

/** Entries in time order. Each is shown until the next one starts; the last asks the user to open the app. */
export type WidgetTimeline = Record<WidgetStyle, [WidgetEntry, ...WidgetEntry[]]>;
