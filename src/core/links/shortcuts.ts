import { shortcutMessages } from '../i18n/messages/shortcutMessages';
import type { Language } from '../settings/settings';
import { formatLink } from './appLink';

export const SHORTCUT_IDS = ['today', 'tomorrow', 'calendar', 'readings'] as const;

export type ShortcutId = (typeof SHORTCUT_IDS)[number];

/** An item of the menu that a long press on the app's icon opens. */
export interface Shortcut {
  id: ShortcutId;
  title: string;
  url: string;
}

const SHORTCUT_URLS: Record<ShortcutId, string> = {
  today: formatLink('day/today'),
  tomorrow: formatLink('day/tomorrow'),
  calendar: formatLink('calendar'),
  readings: formatLink('readings'),
};

export function listShortcuts(language: Language): Shortcut[] {
  return SHORTCUT_IDS.map((id) => ({ id, title: shortcutMessages[language][id], url: SHORTCUT_URLS[id] }));
}

/** The name of the shortcut's icon among the Android resources. */
export function getShortcutIconName(id: ShortcutId): string {
  return `shortcut_${id}`;
}
