import { ActivityIndicator } from 'react-native';

import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../theme/AccentProvider';

export function LoadingIndicator() {
  return <ActivityIndicator color={usePalette().accent} aria-label={useMessages(lecternMessages).loading} />;
}
