import type { Language } from '../../core/settings/settings';
import { useSetting } from './useSetting';

/** The dictionary of the interface language. */
export function useMessages<Dictionary>(dictionaries: Record<Language, Dictionary>): Dictionary {
  return dictionaries[useSetting('language')];
}
