import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { MOTION_DURATION_MS, RADIUS, SIZE, SPACE } from '../../core/theme/metrics';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useMessages } from '../hooks/useMessages';
import { AccentProvider, useAccentColour, usePalette } from '../theme/AccentProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useHiddenBackground } from './SheetHost';

const MAX_HEIGHT_FRACTION = 0.85;
/** A larger title does not fit beside three buttons in a 320 dp window. */
const MAX_TITLE_SCALE_WITH_ACTIONS = 1.1;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** A tile before the title. */
  leading?: ReactNode;
  /** Buttons before the close button. */
  actions?: ReactNode;
  /** Must set `isOpen` to false. Called for the close button, the backdrop, a drag down, Back and the screen's blur. */
  onClose: () => void;
  children: ReactNode;
}

// The library's own backdrop, background and handle carry English labels; screen readers use the close button.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { cardBackground, border } = usePalette();
  return (
    <NativeView
      style={[
        style,
        {
          backgroundColor: cardBackground,
          borderColor: border,
          borderWidth: 1,
          borderBottomWidth: 0,
          borderTopLeftRadius: RADIUS.card,
          borderTopRightRadius: RADIUS.card,
        },
      ]}
    />
  );
}

/** VoiceOver ignores the siblings of a modal view, and this container's sibling is the navigator. */
function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <NativeView accessibilityViewIsModal style={styles.container}>
      {children}
    </NativeView>
  );
}

function SheetHandle() {
  return (
    <View
      alignSelf="center"
      width={40}
      height={4}
      marginVertical={10}
      borderRadius="$pill"
      backgroundColor="$border"
    />
  );
}

function SheetContent({ title, leading, actions, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const messages = useMessages(commonMessages);
  const { bottom } = useSafeAreaInsets();
  return (
    <YStack
      role="dialog"
      aria-modal
      aria-label={title}
      gap="$md"
      paddingHorizontal="$lg"
      paddingBottom={bottom + SPACE.lg}
    >
      <XStack alignItems="center" gap="$sm">
        {leading}
        <AppText
          variant="heading"
          role="heading"
          flex={1}
          paddingLeft="$xxs"
          maxScale={actions ? MAX_TITLE_SCALE_WITH_ACTIONS : undefined}
        >
          {title}
        </AppText>
        {actions}
        <IconButton icon="times" label={messages.close} onPress={onClose} />
      </XStack>
      {children}
    </YStack>
  );
}

function SheetModal({ isOpen, ...contentProps }: SheetProps) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const accentColour = useAccentColour();
  const { width, height } = useWindowDimensions();
  useHardwareBack(isOpen, contentProps.onClose);
  useHiddenBackground(isOpen);

  useEffect(() => {
    if (isOpen) sheetRef.current?.present();
    else if (isPresented.current) sheetRef.current?.dismiss();
    isPresented.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    const isClosedByGesture = isPresented.current;
    isPresented.current = false;
    if (isClosedByGesture) contentProps.onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      style={{ marginHorizontal: Math.max(0, (width - SIZE.column) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <AccentProvider colour={accentColour}>
          <SheetContent {...contentProps} />
        </AccentProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet over the whole window; the screen beneath keeps its scroll position.
 * Its children render at the root, where they have the store and the accent but no navigation context.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  // The library ignores `present` while a modal closes, so each opening mounts a new one.
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });

  return <SheetModal key={opening.count} {...props} />;
}
