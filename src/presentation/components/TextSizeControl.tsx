import { XStack, YStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { TEXT_SCALE } from '../../core/settings/textScale';
import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';

/** Changes the text size setting a step at a time. Its own size is fixed, so the buttons stay under the thumb. */
export function TextSizeControl() {
  const messages = useMessages(commonMessages);
  const textScale = useSetting('textScale');
  const updateSettings = useUpdateSettings();
  const { min, max, step } = TEXT_SCALE;
  return (
    <XStack alignItems="center" gap="$gutter">
      <IconButton
        icon="minus"
        label={messages.decreaseTextSize}
        isDisabled={textScale <= min}
        onPress={() => updateSettings({ textScale: textScale - step })}
      />
      <YStack flex={1} gap="$sm">
        <AppText variant="heading" maxScale={1} textAlign="center" aria-live="polite">
          {textScale}%
        </AppText>
        <ProgressBar label={messages.textSize} fraction={(textScale - min) / (max - min)} />
      </YStack>
      <IconButton
        icon="plus"
        label={messages.increaseTextSize}
        isDisabled={textScale >= max}
        onPress={() => updateSettings({ textScale: textScale + step })}
      />
    </XStack>
  );
}
