import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { storageProblemMessages } from '../../core/i18n/messages/storageProblemMessages';
import { useMessages } from '../hooks/useMessages';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStorageProblem, storageProblemDismissed } from '../store/storageProblemsSlice';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

/** Floats over every screen until it is dismissed, so the text beneath does not move. */
export function StorageProblemBanner() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  const messages = useMessages(storageProblemMessages);
  const { close } = useMessages(commonMessages);
  const { top } = useSafeAreaInsets();
  if (problem === null) return null;
  return (
    <View position="absolute" top={top} alignSelf="center" width="100%" maxWidth="$column" padding="$sm">
      <Banner
        isError
        icon="exclamation-triangle"
        {...messages[problem]}
        trailing={
          <IconButton icon="times" label={close} onPress={() => dispatch(storageProblemDismissed())} />
        }
      />
    </View>
  );
}
