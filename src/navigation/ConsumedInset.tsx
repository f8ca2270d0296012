import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Edge } from 'react-native-safe-area-context';

/** Reports a zero inset at `edge` to its children, because a bar or pane already covers that edge. */
export function ConsumedInset({ edge, children }: { edge: Edge; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, [edge]: 0 }), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
