import type { WidgetTimeline } from '../widget/widgetTimeline';

/** The system's home-screen and lock-screen widgets. */
export interface WidgetHost {
  /** How many days `showTimeline` needs in advance. */
  timelineDayCount: number;
  showTimeline: (timeline: WidgetTimeline) => Promise<void> | void;
}
