import { FEAST_SIGN } from '../day/dayEntry';
import type { WidgetContent } from './widgetTimeline';

export interface LockScreenContent extends Pick<WidgetContent, 'url' | 'feastSign'> {
  title: string;
  lines: string[];
}

export function getDayFeastContent({
  url,
  feastSign,
  relativeDay,
  shortTitle,
}: WidgetContent): LockScreenContent {
  return { url, feastSign, title: relativeDay, lines: [shortTitle] };
}

export function getWeekFeastsContent({ url, weekTitle, weekLines }: WidgetContent): LockScreenContent {
  return { url, feastSign: FEAST_SIGN.none, title: weekTitle, lines: weekLines };
}
