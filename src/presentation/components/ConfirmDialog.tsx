import { XStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { useMessages } from '../hooks/useMessages';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconTile } from './IconTile';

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
  return (
    <Dialog isOpen={isOpen} title={title} onClose={onCancel}>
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
    </Dialog>
  );
}
