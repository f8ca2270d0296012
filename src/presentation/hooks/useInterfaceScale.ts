import { useWindowDimensions } from 'react-native';

import { getInterfaceScale, MAX_INTERFACE_SCALE } from '../../core/theme/typography';
import { useSetting } from './useSetting';

/** The factor by which interface text is drawn: the app's text size and the system's together. */
export function useInterfaceScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(getInterfaceScale(useSetting('textScale')) * fontScale, MAX_INTERFACE_SCALE);
}
