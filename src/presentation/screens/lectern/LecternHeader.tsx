import { XStack, YStack } from 'tamagui';

import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';

interface LecternHeaderProps {
  title: string;
  notice: string | null;
  onClose: () => void;
  /** Replaces the close button after a link to another day. */
  onBack?: () => void;
  /** Omitted when the text has no sections. */
  onTitlePress?: () => void;
  onTextSizePress: () => void;
}

const TITLE_LAYOUT = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: '$sm',
} as const;

/** Its controls are not focusable, because on Android the arrow keys would also move focus among them. */
export function LecternHeader({
  title,
  notice,
  onClose,
  onBack,
  onTitlePress,
  onTextSizePress,
}: LecternHeaderProps) {
  const messages = useMessages(lecternMessages);
  const { back, textSize } = useMessages(commonMessages);
  const titleText = (
    <AppText
      variant="summary"
      color="$secondaryText"
      textAlign="center"
      numberOfLines={2}
      flexShrink={1}
      maxScale={1.1}
    >
      {title}
    </AppText>
  );

  return (
    <YStack paddingHorizontal="$gutter" paddingVertical="$sm" gap="$xs">
      <XStack alignItems="center" gap="$sm">
        {onBack ? (
          <IconButton icon="arrow-left" label={back} isFocusable={false} onPress={onBack} />
        ) : (
          <IconButton icon="times" label={messages.close} isFocusable={false} onPress={onClose} />
        )}
        {onTitlePress ? (
          <Touchable
            {...TITLE_LAYOUT}
            label={`${title}. ${messages.jumpToSection}`}
            isFocusable={false}
            onPress={onTitlePress}
          >
            {titleText}
            <Icon name="chevron-down" size={11} />
          </Touchable>
        ) : (
          <XStack {...TITLE_LAYOUT}>{titleText}</XStack>
        )}
        <IconButton icon="font" label={textSize} isFocusable={false} onPress={onTextSizePress} />
      </XStack>
      {notice !== null && (
        <AppText variant="caption" color="$rubricText" textAlign="center">
          {notice}
        </AppText>
      )}
    </YStack>
  );
}
