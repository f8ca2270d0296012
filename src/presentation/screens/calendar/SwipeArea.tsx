import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

/** In dp: the movement that decides between a swipe and a scroll, and the movement that completes a swipe. */
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for one to the right. Vertical scrolling is unaffected. */
export function SwipeArea({
  onSwipe,
  children,
}: {
  onSwipe: (direction: number) => void;
  children: ReactNode;
}) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
