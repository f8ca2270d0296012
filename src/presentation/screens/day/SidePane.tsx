import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';
import type { YStackProps } from 'tamagui';

import { SPACE } from '../../../core/theme/metrics';

interface SidePaneProps extends YStackProps {
  /** Stays at the top, and must cover the status bar. */
  header?: ReactNode;
  gutter: number;
  children: ReactNode;
}

/** A column beside the text that scrolls on its own. */
export function SidePane({ header, gutter, children, ...paneProps }: SidePaneProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <YStack borderColor="$border" {...paneProps}>
      {header ?? <View height={top} />}
      <ScrollView
        contentContainerStyle={{
          gap: SPACE.sm,
          paddingHorizontal: gutter,
          paddingTop: SPACE.md,
          paddingBottom: bottom + SPACE.gutter,
        }}
      >
        {children}
      </ScrollView>
    </YStack>
  );
}
