import type { Settings } from '../../core/settings/settings';
import { useAppSelector } from '../store/hooks';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.settings[key]);
}
