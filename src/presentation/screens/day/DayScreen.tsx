import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { hasInstructions } from '../../../core/day/hasInstructions';
import { CONTENTS_PANE_WIDTH, getDayLayout } from '../../../core/layout/dayLayout';
import { SIZE, SPACE } from '../../../core/theme/metrics';
import { FootnoteSheet } from '../../document/FootnoteSheet';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useSetting } from '../../hooks/useSetting';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { CalendarPane } from '../calendar/CalendarPane';
import { DayContents } from './DayContents';
import { ChipHeader, DayHeader } from './DayHeader';
import { DayLinkBar } from './DayLinkBar';
import { DayScrollView } from './DayScrollView';
import { DayEssentials } from './essentials/DayEssentials';
import { GeneratedTextNotice } from './GeneratedTextNotice';
import { MissingInstructions } from './MissingInstructions';
import { useReadingPosition } from './position/useReadingPosition';
import { SectionChips } from './SectionChips';
import { SidePane } from './SidePane';
import { useDayLinks } from './useDayLinks';
import { useFoldLectern } from './useFoldLectern';
import { useFootnoteSelection } from './useFootnoteSelection';

/** Every layout has the text at the same position in this tree, so its WebView is never mounted again. */
export function DayScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const layout = getDayLayout(useWindowLayout(), useSetting('textScale'));
  const { day } = useDisplayedDay();
  const { tracker, currentPart, isHeaderCompact, toggleHeader } = useReadingPosition(day);
  const links = useDayLinks(tracker);
  const [footnoteId, setFootnoteId] = useFootnoteSelection(day);

  const openLectern = useCallback(() => {
    // The lectern reads the position in its first render, which precedes this screen's blur.
    tracker.flush();
    navigation.navigate('Lectern');
  }, [tracker, navigation]);

  useFoldLectern(hasInstructions(day), openLectern);
  useWakeLock();

  const { arrangement, leftPaneWidth, hasContents } = layout;
  const isSideBySide = arrangement === 'sideBySide';
  const hasThreePanes = arrangement === 'threePanes';
  const essentials = (
    <DayEssentials
      day={day}
      width={(isSideBySide ? leftPaneWidth : layout.bodyWidth) - 2 * SPACE.gutter}
      onPartPress={tracker.jumpToPart}
    />
  );
  const contents = (
    <DayContents
      day={day}
      currentPart={currentPart}
      onSelect={tracker.jumpToPart}
      onOpenLectern={openLectern}
    />
  );
  const hasChips = !hasContents && day.sections.some(({ kinds }) => kinds.length > 0);
  const chips = hasChips && (
    <SectionChips sections={day.sections} currentPart={currentPart} onSelect={tracker.jumpToPart} />
  );

  return (
    <XStack flex={1} paddingLeft={insets.left} paddingRight={insets.right}>
      {isSideBySide && (
        <SidePane
          width={leftPaneWidth}
          gutter={SPACE.gutter}
          borderRightWidth={1}
          header={<DayHeader day={day} width={leftPaneWidth} onOpenLectern={openLectern} />}
        >
          {essentials}
        </SidePane>
      )}
      {hasContents && (
        <SidePane width={leftPaneWidth} gutter={layout.calendarGutter} borderRightWidth={1}>
          <CalendarPane hasMonthGrid={layout.hasMonthGrid} hasFeastList={layout.hasFeastList} />
          {!hasThreePanes && <View paddingHorizontal={SPACE.md - layout.calendarGutter}>{contents}</View>}
        </SidePane>
      )}

      <YStack flex={1}>
        {isSideBySide ? (
          <ChipHeader chips={chips} />
        ) : (
          <DayHeader
            day={day}
            width={layout.textPaneWidth}
            isSingleRow={layout.isTextPaneWide}
            isCompact={isHeaderCompact}
            chips={chips}
            onToggle={toggleHeader}
            onOpenLectern={hasContents ? undefined : openLectern}
          />
        )}
        <GeneratedTextNotice />
        <DayScrollView
          day={day}
          layout={layout}
          tracker={tracker}
          onFootnotePress={setFootnoteId}
          onDayLinkPress={links.followLink}
        >
          {!isSideBySide && (
            <YStack gap="$md" paddingTop="$md" paddingBottom="$sm">
              <View paddingHorizontal="$gutter">{essentials}</View>
              {/* The row retains its height while the header shows the chips. */}
              {chips && <View minHeight={SIZE.touchTarget}>{!isHeaderCompact && chips}</View>}
            </YStack>
          )}
          <MissingInstructions />
        </DayScrollView>
        <DayLinkBar day={day} links={links} />
      </YStack>

      {hasThreePanes && (
        <SidePane
          width={CONTENTS_PANE_WIDTH}
          gutter={SPACE.sm}
          borderLeftWidth={1}
          backgroundColor="$cardBackground"
        >
          {contents}
        </SidePane>
      )}
      <FootnoteSheet
        day={day}
        footnoteId={footnoteId}
        onFootnoteChange={setFootnoteId}
        onDayLinkPress={links.followLink}
      />
    </XStack>
  );
}
