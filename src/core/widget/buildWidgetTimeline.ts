import { computeDay } from '../calendar/computeDay';
import { addDays, getLocalDate, getLocalInstant, listDates } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Edition } from '../day/dayEntry';
import { applyOrder } from '../day/orders';
import type { Settings } from '../settings/settings';
import { buildDayContent, buildPromptContent } from './buildWidgetContent';
import { BOUNDARY_HOURS, getWidgetDate } from './widgetSchedule';
import type { WidgetStyle } from './widgetSchedule';
import type { WidgetEntry, WidgetTimeline } from './widgetTimeline';

const WEEK_DAY_COUNT = 7;

export type WidgetSettings = Pick<Settings, 'edition' | 'language' | 'theme' | 'welcomeDone'>;

interface TimelineRequest {
  currentTime: Date;
  /** The timeline ends at the local midnight that ends this many days, counting today. */
  dayCount: number;
  settings: WidgetSettings;
  /** Downloaded days of the edition. Any other date is computed. */
  cachedDays: readonly DayEntry[];
}

function getWeekEndDate(firstDate: IsoDate): IsoDate {
  return addDays(firstDate, WEEK_DAY_COUNT - 1);
}

/** Every date that a timeline can mention: its last evening shows the next day, with that day's week. */
export function listTimelineDates(currentTime: Date, dayCount: number): IsoDate[] {
  const today = getLocalDate(currentTime);
  return listDates(today, getWeekEndDate(addDays(today, dayCount)));
}

/** Returns a function that gives a date's default order, and computes each missing date once. */
function createDayLookup(edition: Edition, cachedDays: readonly DayEntry[]): (date: IsoDate) => DayEntry {
  const daysByDate = new Map<IsoDate, DayEntry>(cachedDays.map((day) => [day.date, applyOrder(day, null)]));
  return (date) => {
    const day = daysByDate.get(date) ?? computeDay(edition, date);
    daysByDate.set(date, day);
    return day;
  };
}

/** Until the user has confirmed an edition in Welcome, the timeline only asks to open the app. */
export function buildWidgetTimeline({
  currentTime,
  dayCount,
  settings,
  cachedDays,
}: TimelineRequest): WidgetTimeline {
  const { edition, language, theme, welcomeDone } = settings;
  const getDay = createDayLookup(edition, cachedDays);
  const today = getLocalDate(currentTime);

  function buildContentEntry(style: WidgetStyle, time: Date): WidgetEntry {
    const date = getWidgetDate(time);
    const weekDays = listDates(date, getWeekEndDate(date)).map(getDay);
    const content = buildDayContent(getDay(date), weekDays, { style, time, language, theme });
    return { startTimeMs: time.getTime(), content };
  }

  function buildPromptEntry(style: WidgetStyle, time: Date): WidgetEntry {
    return { startTimeMs: time.getTime(), content: buildPromptContent({ style, time, language, theme }) };
  }

  function buildEntries(style: WidgetStyle): WidgetTimeline[WidgetStyle] {
    if (!welcomeDone) return [buildPromptEntry(style, currentTime)];
    const boundaries = listDates(today, addDays(today, dayCount - 1))
      .flatMap((date) => BOUNDARY_HOURS[style].map((hour) => getLocalInstant(date, hour)))
      .filter((time) => time > currentTime);
    return [
      buildContentEntry(style, currentTime),
      ...boundaries.map((time) => buildContentEntry(style, time)),
      buildPromptEntry(style, getLocalInstant(addDays(today, dayCount), 0)),
    ];
  }

  return { standard: buildEntries('standard'), bedside: buildEntries('bedside') };
}
