import { useEffect, useState } from 'react';
import { View, YStack } from 'tamagui';

import type { OrderedDay } from '../../../core/day/orders';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { ChipBar } from '../../components/ChipBar';
import { DayStepper } from '../../components/DayStepper';
import { Screen } from '../../components/Screen';
import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useMessages } from '../../hooks/useMessages';
import type { LoadedPassages } from '../../hooks/usePassages';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { TrackedScrollView } from '../../scroll/TrackedScrollView';
import { ComputedNotice } from './ComputedNotice';
import { ReadAloudButton } from './ReadAloudButton';
import { ReadingCard } from './ReadingCard';
import { ScriptureTextControl } from './ScriptureTextControl';
import { TextOptionsButton } from './TextOptionsButton';
import { TrackedView, VerseTrackerContext } from './TrackedView';
import { useParallelTexts } from './useParallelTexts';
import { useReadingSelection } from './useReadingSelection';
import type { ReadingRequest } from './useReadingSelection';
import { useReadingsHeader } from './useReadingsHeader';
import { VerseTracker } from './VerseTracker';

/** Keeps each of two columns under 75 characters a line. */
const MAX_PARALLEL_WIDTH = 1200;
/** At 100% text size. */
const MIN_SINGLE_ROW_HEADER_WIDTH = 920;
const HEADER_STEPPER_WIDTH = 320;
const CHIP_BAR_CHILD_INDEX = 1;

interface ReadingTextsProps {
  day: OrderedDay;
  passages: LoadedPassages;
  request: ReadingRequest;
}

/** The Readings tab with Scripture texts. It renders one group of readings at a time. */
export function ReadingTexts({ day, passages, request }: ReadingTextsProps) {
  const { chooseGroup } = useMessages(readingsMessages);
  const { services, readingKinds } = useMessages(liturgyMessages);
  const hasParallelTexts = useParallelTexts();
  const { groupIds, groupIndex, readings, contentKey, expandedIndexes, selectGroup, toggleReading } =
    useReadingSelection(day.readings, request);
  const hasStepperInHeader =
    useWindowLayout().contentWidth >= MIN_SINGLE_ROW_HEADER_WIDTH * useInterfaceScale();
  const [tracker] = useState(() => new VerseTracker());
  useWakeLock();

  useEffect(() => tracker.scrollToTop(), [tracker, contentKey, request]);

  const groupTitles = { ...services, ...readingKinds };
  const readAloudReadings = readings.filter((reading, index) => {
    const status = passages.resultsByRef.get(reading.ref)?.status ?? 'ready';
    return status === 'ready' && (expandedIndexes.length === 0 || expandedIndexes.includes(index));
  });
  const readAloudButton = <ReadAloudButton readings={readAloudReadings} />;

  return (
    <Screen
      {...useReadingsHeader(day)}
      isScrollable={false}
      maxWidth={hasParallelTexts ? MAX_PARALLEL_WIDTH : undefined}
      actions={
        <>
          {hasStepperInHeader && (
            <View width={HEADER_STEPPER_WIDTH}>
              <DayStepper />
            </View>
          )}
          <TextOptionsButton />
          {hasParallelTexts && readAloudButton}
        </>
      }
      footer={hasParallelTexts ? undefined : readAloudButton}
    >
      <TrackedScrollView
        tracker={tracker}
        onContentSizeChange={tracker.handleContentSizeChange}
        stickyHeaderIndices={[CHIP_BAR_CHILD_INDEX]}
      >
        <YStack gap="$sm" paddingHorizontal="$gutter">
          {!hasStepperInHeader && <DayStepper />}
          {!hasParallelTexts && <ScriptureTextControl />}
        </YStack>
        <View paddingVertical="$sm" backgroundColor="$pageBackground">
          <ChipBar
            label={chooseGroup}
            titles={groupIds.map((id) => groupTitles[id])}
            selectedIndex={groupIndex}
            onSelect={selectGroup}
          />
        </View>
        <YStack gap="$md" paddingHorizontal="$gutter" paddingTop="$xxs" paddingBottom="$gutter">
          <ComputedNotice />
          <VerseTrackerContext value={tracker}>
            {readings.map((reading, index) => (
              <TrackedView key={`${index} ${reading.ref}`}>
                <ReadingCard
                  reading={reading}
                  passages={passages}
                  isExpanded={expandedIndexes.includes(index)}
                  onToggle={() => toggleReading(index)}
                />
              </TrackedView>
            ))}
          </VerseTrackerContext>
        </YStack>
      </TrackedScrollView>
    </Screen>
  );
}
