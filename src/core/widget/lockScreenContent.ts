import type { WidgetContent } from './widgetTimeline';

export interface LockScreenContent {
  url: string;
  title: string;
  lines: string[];
}

export function getDayFeastContent({ url, relativeDay, shortTitle }: WidgetContent): LockScreenContent {
  return { url, title: relativeDay, lines: [shortTitle] };
}

export function getWeekFeastsContent({ url, weekTitle, weekLines }: WidgetContent): LockScreenContent {
  return { url, title: weekTitle, lines: weekLines };
}
