import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { IsoDate } from '../../core/date/isoDate';
import { showDate } from '../store/dayThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that shows `date` on the Day tab, from any screen. */
export function useOpenDay(): (date: IsoDate) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (date) => {
      void dispatch(showDate(date));
      navigation.navigate('Tabs', { screen: 'Day' }, { pop: true });
    },
    [dispatch, navigation],
  );
}
