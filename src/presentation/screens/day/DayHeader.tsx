import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import type { OrderedDay } from '../../../core/day/orders';
import { formatDayHeading } from '../../../core/i18n/formatDayHeading';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { SPACE } from '../../../core/theme/metrics';
import { AppText } from '../../components/AppText';
import { DayStepper } from '../../components/DayStepper';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { DateButton } from './DateButton';

/** The height of the day stepper, which is the taller of the second row's two contents. */
const SECOND_ROW_HEIGHT = 46;
const INLINE_STEPPER_WIDTH = 300;
/** Widths of the first row at 100% text. */
const MIN_UNABBREVIATED_ROW_WIDTH = 375;
const MIN_SCALABLE_ROW_WIDTH = 350;

interface DayHeaderProps {
  day: OrderedDay;
  /** In dp. */
  width: number;
  isSingleRow?: boolean;
  isCompact?: boolean;
  /** Replaces the day stepper while `isCompact`. */
  chips?: ReactNode;
  /** Makes the title switch between `chips` and the day stepper. */
  onToggle?: () => void;
  onOpenLectern?: () => void;
}

type HeadingProps = Pick<DayHeaderProps, 'day' | 'onToggle'> & { rowWidth: number; isCompact: boolean };

function Heading({ day, rowWidth, isCompact, onToggle }: HeadingProps) {
  const language = useSetting('language');
  const today = useAppSelector(selectToday);
  const isNarrow = rowWidth < MIN_UNABBREVIATED_ROW_WIDTH * useInterfaceScale();
  const { title, subtitle } = formatDayHeading(day, { language, today, isCompact, isNarrow });
  const lineProps = { numberOfLines: 1, maxScale: rowWidth < MIN_SCALABLE_ROW_WIDTH ? 1 : 1.2 };
  const lines = (
    <>
      <XStack alignItems="center" gap={6}>
        <AppText variant="heading" role="heading" flexShrink={1} {...lineProps}>
          {title}
        </AppText>
        {onToggle && <Icon name={isCompact ? 'chevron-down' : 'chevron-up'} size={11} />}
      </XStack>
      <AppText variant="summary" color="$secondaryText" {...lineProps}>
        {subtitle}
      </AppText>
    </>
  );
  if (!onToggle) return <YStack flex={1}>{lines}</YStack>;
  return (
    <Touchable flex={1} justifyContent="center" isExpanded={!isCompact} onPress={onToggle}>
      {lines}
    </Touchable>
  );
}

/** The top bar of a pane. It extends under the status bar. */
function HeaderBar({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <YStack
      gap="$sm"
      paddingTop={top + SPACE.sm}
      paddingBottom={10}
      borderBottomWidth={1}
      borderColor="$border"
      backgroundColor="$cardBackground"
    >
      {children}
    </YStack>
  );
}

/** The text pane's header when the date is in another pane. */
export function ChipHeader({ chips }: { chips: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return chips ? <HeaderBar>{chips}</HeaderBar> : <View height={top} />;
}

/** It has the same height whether compact or not, so the text beneath it never shifts. */
export function DayHeader({
  day,
  width,
  isSingleRow = false,
  isCompact = false,
  chips,
  onToggle,
  onOpenLectern,
}: DayHeaderProps) {
  const { lectern } = useMessages(lecternMessages);
  const rowWidth = isSingleRow ? width - INLINE_STEPPER_WIDTH : width;
  return (
    <HeaderBar>
      <XStack alignItems="center" gap="$md" paddingHorizontal="$gutter">
        <DateButton date={day.date} />
        <Heading
          day={day}
          rowWidth={rowWidth}
          isCompact={isCompact}
          onToggle={chips ? onToggle : undefined}
        />
        {isSingleRow && (
          <View width={INLINE_STEPPER_WIDTH}>
            <DayStepper />
          </View>
        )}
        {onOpenLectern && <IconButton icon="expand" label={lectern} onPress={onOpenLectern} />}
      </XStack>
      {!isSingleRow && (
        <View minHeight={SECOND_ROW_HEIGHT} justifyContent="center">
          {isCompact && chips ? (
            chips
          ) : (
            <View paddingHorizontal="$gutter">
              <DayStepper />
            </View>
          )}
        </View>
      )}
    </HeaderBar>
  );
}
