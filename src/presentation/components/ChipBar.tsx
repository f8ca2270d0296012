import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SIZE, SPACE } from '../../core/theme/metrics';
import { useDependencies } from '../hooks/useDependencies';
import { Chip } from './Chip';

interface ChipBarProps {
  /** For screen readers. */
  label: string;
  titles: readonly string[];
  selectedIndex: number | null;
  /** The number of consecutive chips that are selected, from `selectedIndex`. */
  selectedCount?: number;
  onSelect: (index: number) => void;
}

function scrollToChip(scrollView: ScrollViewInstance | null, chipOffset: number, animated: boolean): void {
  scrollView?.scrollTo({ x: Math.max(0, chipOffset - SIZE.touchTarget), animated });
}

/** A full-width row of chips that scrolls sideways and keeps the selected one in view. It has its own gutters. */
export function ChipBar({ label, titles, selectedIndex, selectedCount = 1, onSelect }: ChipBarProps) {
  const { playSelectionHaptic } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const chipOffsets = useRef<number[]>([]);

  useEffect(() => {
    scrollToChip(scrollViewRef.current, chipOffsets.current[selectedIndex ?? 0] ?? 0, !isMotionReduced);
  }, [selectedIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      aria-label={label}
      onLayout={() =>
        scrollToChip(scrollViewRef.current, chipOffsets.current[selectedIndex ?? 0] ?? 0, false)
      }
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: SPACE.gutter }}
    >
      {titles.map((title, index) => (
        <Chip
          key={index}
          role="tab"
          title={title}
          flexGrow={1}
          isSelected={
            selectedIndex !== null && index >= selectedIndex && index < selectedIndex + selectedCount
          }
          onLayout={(event) => {
            const { x } = event.nativeEvent.layout;
            chipOffsets.current[index] = x;
            if (index === selectedIndex) scrollToChip(scrollViewRef.current, x, false);
          }}
          onPress={() => {
            playSelectionHaptic();
            onSelect(index);
          }}
        />
      ))}
    </ScrollView>
  );
}
