import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewInstance } from 'react-native';

import type { VerseTracker } from './VerseTracker';

export const VerseTrackerContext = createContext<VerseTracker | null>(null);

/** A card or a verse that the `VerseTracker` can hold in view. */
export function TrackedView({ children }: { children: ReactNode }) {
  const tracker = use(VerseTrackerContext);
  const viewRef = useRef<ViewInstance>(null);
  useLayoutEffect(() => (viewRef.current ? tracker?.addView(viewRef.current) : undefined), [tracker]);
  return <View ref={viewRef}>{children}</View>;
}
