import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWindowLayout } from '../../core/layout/windowLayout';
import type { WindowLayout } from '../../core/layout/windowLayout';

/** The layout for the current window, less its side insets. */
export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return useMemo(() => getWindowLayout(width - left - right, height), [width, height, left, right]);
}
