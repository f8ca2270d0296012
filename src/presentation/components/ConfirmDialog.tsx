import { Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { XStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { SPACE } from '../../core/theme/metrics';
import { SCRIM_COLOUR } from '../../core/theme/palette';
import { useMessages } from '../hooks/useMessages';
import { AccentProvider, useAccentColour } from '../theme/AccentProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Card } from './surfaces';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: string;
  title: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that deletes or discards something. */
export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmTitle,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const messages = useMessages(commonMessages);
  const accentColour = useAccentColour();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <AccentProvider colour={accentColour}>
        <ScrollView
          style={{ backgroundColor: SCRIM_COLOUR }}
          contentContainerStyle={{
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACE.xl,
          }}
        >
          <Card width="100%" maxWidth="$dialog" padding="$xl" gap="$gutter">
            <XStack alignItems="center" gap="$md">
              <IconTile icon={icon} />
              <AppText variant="heading" role="heading" flex={1}>
                {title}
              </AppText>
            </XStack>
            <AppText color="$secondaryText">{message}</AppText>
            <XStack gap="$sm" flexWrap="wrap">
              <Button variant="secondary" title={messages.cancel} flexGrow={1} onPress={onCancel} />
              <Button
                variant="destructive"
                title={confirmTitle}
                flexGrow={1.4}
                maxWidth="100%"
                onPress={onConfirm}
              />
            </XStack>
          </Card>
        </ScrollView>
      </AccentProvider>
    </Modal>
  );
}
