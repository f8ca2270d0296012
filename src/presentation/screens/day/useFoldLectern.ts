import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useFoldPosture } from '../../hooks/useFoldPosture';

/**
 * Half-folding while Day is focused opens the lectern, as soon as there is a text, and unfolding closes it.
 * One fold opens it at most once, so the user can close it and stay on Day.
 */
export function useFoldLectern(hasText: boolean, openLectern: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isHalfFolded = useFoldPosture() !== null;
  const statusRef = useRef<'pending' | 'opened' | 'ignored'>('pending');

  useEffect(() => {
    const status = statusRef.current;
    if (!isHalfFolded) {
      statusRef.current = 'pending';
      if (status === 'opened') navigation.navigate('Tabs', undefined, { pop: true });
    } else if (status === 'pending' && isFocused && hasText) {
      statusRef.current = 'opened';
      openLectern();
    } else {
      const isFoldedOnAnotherScreen = status === 'pending' && !isFocused;
      const isClosedByUser = status === 'opened' && isFocused;
      if (isFoldedOnAnotherScreen || isClosedByUser) statusRef.current = 'ignored';
    }
  }, [isHalfFolded, isFocused, hasText, openLectern, navigation]);
}
