import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '../../core/theme/metrics';
import { SCRIM_COLOUR } from '../../core/theme/palette';
import { AccentProvider, useAccentColour } from '../theme/AccentProvider';
import { Card } from './surfaces';

interface DialogProps {
  isOpen: boolean;
  /** For screen readers. */
  title: string;
  /** Called for Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal card in the centre of the window. */
export function Dialog({ isOpen, title, onClose, children }: DialogProps) {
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
      onRequestClose={onClose}
    >
      <AccentProvider colour={accentColour}>
        <ScrollView
          // By default, the first tap on a button would only close an open keyboard.
          keyboardShouldPersistTaps="handled"
          style={{ backgroundColor: SCRIM_COLOUR }}
          contentContainerStyle={{
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACE.xl,
          }}
        >
          <Card width="100%" maxWidth="$dialog" padding="$xl" gap="$gutter">
            {children}
          </Card>
        </ScrollView>
      </AccentProvider>
    </Modal>
  );
}
