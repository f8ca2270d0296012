import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { SIZE, SPACE } from '../../core/theme/metrics';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';

/** The lowest stack index that shows a back button. It is 2 in a detail pane, whose list stays in view. */
export const FirstBackIndexContext = createContext(1);

interface ScreenProps extends ScreenHeaderProps {
  /** False when the children scroll by themselves, as a virtualised list does; they then set their own gutters. */
  isScrollable?: boolean;
  maxWidth?: number;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const stackIndex = useNavigationState((state) =>
    state.type === 'stack' ? state.routes.findIndex((route) => route.key === key) : 0,
  );
  return stackIndex >= use(FirstBackIndexContext) ? () => navigation.goBack() : undefined;
}

/** A titled screen in a readable column, clear of the system bars and the keyboard. */
export function Screen({
  isScrollable = true,
  maxWidth = SIZE.column,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const goBack = useBackAction();
  return (
    // The app draws edge to edge, so Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <YStack
        flex={1}
        alignSelf="center"
        width="100%"
        maxWidth={maxWidth}
        paddingTop={insets.top}
        paddingBottom={insets.bottom}
      >
        <ScreenHeader {...headerProps} onBack={headerProps.onBack ?? goBack} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: SPACE.md,
              paddingHorizontal: SPACE.gutter,
              paddingBottom: SPACE.xl,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <YStack flex={1}>{children}</YStack>
        )}
        {footer !== undefined && (
          <YStack gap="$sm" paddingHorizontal="$gutter" paddingVertical="$md">
            {footer}
          </YStack>
        )}
      </YStack>
    </KeyboardAvoidingView>
  );
}
