import { getLocalDate } from '../date/isoDate';
import type { Colour, DayEntry } from '../day/dayEntry';
import { commonMessages } from '../i18n/messages/commonMessages';
import { widgetMessages } from '../i18n/messages/widgetMessages';
import { formatLink } from '../links/appLink';
import type { Language, ThemeName } from '../settings/settings';
import { getBedsidePalette } from '../theme/bedsidePalette';
import { BRAND_COLOUR, getPalette, needsSwatchOutline } from '../theme/palette';
import { describeWidgetDay } from './describeWidgetDay';
import { listWeekLines } from './listWeekLines';
import { isNightTime } from './widgetSchedule';
import type { WidgetStyle } from './widgetSchedule';
import type { WidgetContent } from './widgetTimeline';

interface ContentOptions {
  style: WidgetStyle;
  /** When the content starts to be shown. */
  time: Date;
  language: Language;
  theme: ThemeName;
}

function getColours(colour: Colour, { style, time, theme }: ContentOptions) {
  const palette =
    style === 'bedside' ? getBedsidePalette(colour, isNightTime(time)) : getPalette(theme, colour);
  return { palette, swatchOutline: needsSwatchOutline(colour) ? palette.secondaryText : palette.swatch };
}

export function buildDayContent(
  day: DayEntry,
  weekDays: readonly DayEntry[],
  options: ContentOptions,
): WidgetContent {
  const { time, language } = options;
  const widgetDay = describeWidgetDay(day, getLocalDate(time), language);
  const { dateLine, title, colourAndFast, readings } = widgetDay;
  return {
    ...widgetDay,
    ...getColours(day.colour, options),
    url: formatLink(`day/${day.date}`),
    accessibilityLabel: [dateLine, title, colourAndFast, readings].join('. '),
    weekTitle: widgetMessages[language].weekFeasts,
    weekLines: listWeekLines(weekDays, language),
  };
}

/** Asks the user to open the app, and states nothing about any day. */
export function buildPromptContent(options: ContentOptions): WidgetContent {
  const { appName } = commonMessages[options.language];
  const { openApp } = widgetMessages[options.language];
  return {
    ...getColours(BRAND_COLOUR, options),
    relativeDay: appName,
    dateLine: appName,
    shortDateLine: appName,
    oldStyleLine: appName,
    weekTitle: appName,
    title: openApp,
    shortTitle: openApp,
    shortTitleScale: 1,
    weekLines: [openApp],
    accessibilityLabel: `${appName}. ${openApp}`,
    url: formatLink('day/today'),
    dayOfMonth: '',
    month: '',
    weekday: '',
    feastSign: 0,
    colourName: '',
    fast: 'none',
    fastName: '',
    colourAndFast: '',
    readings: '',
    readingLines: [],
  };
}
