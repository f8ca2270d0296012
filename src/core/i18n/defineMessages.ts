import type { Language } from '../settings/settings';

/** The Russian dictionary defines the type, so a key that the Romanian one lacks fails the type check. */
export function defineMessages<Dictionary>(dictionaries: {
  ru: Dictionary;
  ro: NoInfer<Dictionary>;
}): Record<Language, Dictionary> {
  return dictionaries;
}
