import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IsoDate } from '../../../core/date/isoDate';
import { hasInstructions } from '../../../core/day/hasInstructions';
import type { OrderedDay } from '../../../core/day/orders';
import type { DayLayout } from '../../../core/layout/dayLayout';
import { SPACE } from '../../../core/theme/metrics';
import { InstructionDocument } from '../../document/InstructionDocument';
import { TrackedScrollView } from '../../scroll/TrackedScrollView';
import { DayFooter } from './DayFooter';
import type { PositionTracker } from './position/PositionTracker';

/** The WebView stays mounted on a day without a text, so that it loads its fonts only once. */
const COLLAPSED_STYLE = { height: 0, overflow: 'hidden' } as const;

interface DayScrollViewProps {
  day: OrderedDay;
  layout: DayLayout;
  tracker: PositionTracker;
  onFootnotePress: (footnoteId: string) => void;
  onDayLinkPress: (date: IsoDate) => void;
  /** What precedes the text. */
  children: ReactNode;
}

export function DayScrollView({
  day,
  layout,
  tracker,
  onFootnotePress,
  onDayLinkPress,
  children,
}: DayScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  const hasText = hasInstructions(day);
  const columnStyle = { width: layout.bodyWidth, marginLeft: layout.columnLeft };
  return (
    <TrackedScrollView
      tracker={tracker}
      testID="day-scroll-view"
      contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}
      onLayout={tracker.restoreOffset}
      onContentSizeChange={tracker.restoreOffset}
    >
      <View
        style={columnStyle}
        onLayout={({ nativeEvent }) => tracker.setDocumentTop(nativeEvent.layout.height)}
      >
        {children}
      </View>
      <View collapsable={false} aria-hidden={!hasText} style={hasText ? undefined : COLLAPSED_STYLE}>
        <InstructionDocument
          day={day}
          hasMarginFootnotes={layout.hasMarginFootnotes}
          onLayoutChange={tracker.setLayout}
          onRenderError={tracker.handleRenderError}
          onFootnotePress={onFootnotePress}
          onDayLinkPress={onDayLinkPress}
        />
      </View>
      <View style={columnStyle}>
        <DayFooter day={day} />
      </View>
    </TrackedScrollView>
  );
}
