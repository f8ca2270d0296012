import { ScrollView } from 'react-native';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollTracker {
  attachScrollView: (scrollView: ScrollViewInstance | null) => void;
  handleScroll: (offset: number, maxOffset: number) => void;
  handleDragStart: () => void;
}

/** A scroll view whose offset only the user and `tracker` move. */
export function TrackedScrollView({ tracker, ...props }: ScrollViewProps & { tracker: ScrollTracker }) {
  const { attachScrollView } = tracker;
  return (
    <ScrollView
      {...props}
      ref={attachScrollView}
      // By default a tap on the iOS status bar, or Android's focusing of a WebView, would move the position.
      scrollsToTop={false}
      scrollsChildToFocus={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        tracker.handleScroll(contentOffset.y, contentSize.height - layoutMeasurement.height)
      }
      onScrollBeginDrag={tracker.handleDragStart}
    />
  );
}
