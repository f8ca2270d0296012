import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import { incomingLinkModule } from '../../modules/incoming-link/incomingLinkModule';
import { getShortcutIconName } from '../core/links/shortcuts';
import type { Shortcut, ShortcutId } from '../core/links/shortcuts';

const IOS_ICONS: Record<ShortcutId, string> = {
  today: 'symbol:sun.max',
  tomorrow: 'symbol:arrow.right',
  calendar: 'symbol:calendar',
  readings: 'symbol:book',
};

/** The id of a native shortcut is its URL, so the native module treats shortcuts and links alike. */
export function setShortcuts(shortcuts: Shortcut[]): void {
  const items = shortcuts.map(({ id, title, url }) => ({
    id: url,
    title,
    icon: Platform.OS === 'ios' ? IOS_ICONS[id] : getShortcutIconName(id),
  }));
  QuickActions.setItems(items).catch(console.warn);
}

/**
 * The libraries' events only signal that a link is waiting. Their initial values are not used: those repeat
 * after a restart from Recents, and miss a link that arrives before JavaScript has subscribed.
 */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  function deliverPendingUrl(): void {
    void incomingLinkModule.takePendingUrl().then((url) => {
      if (url) listener(url);
    });
  }

  const subscriptions = [
    Linking.addEventListener('url', deliverPendingUrl),
    QuickActions.addListener(deliverPendingUrl),
  ];
  deliverPendingUrl();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
