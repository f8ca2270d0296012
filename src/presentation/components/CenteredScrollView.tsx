import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Centres `children` vertically, and scrolls when they are taller than the available height. */
export function CenteredScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>{children}</ScrollView>
  );
}
