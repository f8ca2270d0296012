import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { DaySaint } from '../../core/day/dayEntry';

/** Returns a function that opens the person whom a commemoration names, or the list of them when it names several. */
export function useOpenSaint(): (saint: Pick<DaySaint, 'name' | 'personIds'>) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ name, personIds }) => {
      const [personId] = personIds;
      if (personIds.length > 1) navigation.navigate('SaintGroup', { title: name, personIds });
      else if (personId !== undefined) navigation.navigate('SaintDetail', { personId });
    },
    [navigation],
  );
}
