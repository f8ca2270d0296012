import type { Edition, Fast } from '../day/dayEntry';
import type { Language } from '../settings/settings';
import { liturgyMessages } from './messages/liturgyMessages';

/** The short name of a fast rule, in the terms of the edition's calendar. */
export function formatFast(fast: Fast, edition: Edition, language: Language): string {
  const messages = liturgyMessages[language];
  return edition === 'ro' ? messages.romanianFasts[fast] : messages.fasts[fast];
}
