import { useCallback } from 'react';

import type { Settings } from '../../core/settings/settings';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/settingsThunks';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(updateSettings(changes)), [dispatch]);
}
