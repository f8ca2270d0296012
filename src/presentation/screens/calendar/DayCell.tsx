import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday, SUNDAY } from '../../../core/date/dayNumber';
import { parseIsoDate, splitIsoDate } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import { FEAST_SIGN } from '../../../core/day/dayEntry';
import type { DaySummary } from '../../../core/day/daySummary';
import { formatWeekdayAndDate } from '../../../core/i18n/formatDate';
import { formatFast } from '../../../core/i18n/formatFast';
import { calendarMessages } from '../../../core/i18n/messages/calendarMessages';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { isListedFeast } from '../../../core/month/monthFeasts';
import { RADIUS, SPACE } from '../../../core/theme/metrics';
import { needsSwatchOutline } from '../../../core/theme/palette';
import { AppText } from '../../components/AppText';
import { FastIcon } from '../../components/FastIcon';
import { FeastSignIcon } from '../../components/FeastSignIcon';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';
import { usePalette } from '../../theme/AccentProvider';

export const MIN_TITLED_CELL_WIDTH = 90;

const FILL_PARENT = { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 } as const;

// A month has over a hundred of these views, so they bypass Tamagui's style resolution.
const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 9,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  outline: { ...FILL_PARENT, borderRadius: RADIUS.tile, borderWidth: 1 },
  signs: { flexDirection: 'row', alignItems: 'center', height: 14, gap: 3 },
  nameDayMark: { position: 'absolute', top: 6, left: 3 },
  ordersMark: { position: 'absolute', top: 6, right: 4 },
  ring: { ...FILL_PARENT, borderRadius: RADIUS.control, borderWidth: 2 },
});

interface DayCellProps {
  day: DaySummary;
  isToday: boolean;
  isSelected: boolean;
  /** The edition has no instructions for this date, so the cell is grey. */
  isOutsideEdition: boolean;
  hasNameDay: boolean;
  /** Shows the day's title, which needs `MIN_TITLED_CELL_WIDTH`. */
  hasTitle?: boolean;
  onPress: (date: IsoDate) => void;
}

export function SeveralOrdersMark({ size = 7 }: { size?: number }) {
  return <Icon name="clone" size={size} />;
}

export function NameDayMark({ size = 8 }: { size?: number }) {
  return <Icon name="heart" size={size} color="rubricText" />;
}

function useCellLabel({ day, isToday, hasNameDay }: DayCellProps): string {
  const language = useSetting('language');
  const edition = useSetting('edition');
  return [
    formatWeekdayAndDate(day.date, language),
    isToday && dateMessages[language].today,
    day.shortTitle ?? day.feastTitle,
    isListedFeast(day, edition) && day.serviceRank,
    liturgyMessages[language].colours[day.colour],
    formatFast(day.fast, edition, language),
    day.hasOrders && calendarMessages[language].severalOrders,
    hasNameDay && calendarMessages[language].nameDay,
  ]
    .filter(Boolean)
    .join('. ');
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { day, isToday, isSelected, isOutsideEdition, hasNameDay, hasTitle, onPress } = props;
  const edition = useSetting('edition');
  const palette = usePalette(day.colour);
  const routePalette = usePalette();
  const label = useCellLabel(props);
  const isRedLetterDay =
    day.feastSign >= FEAST_SIGN.great ||
    day.printedSign?.colour === 'red' ||
    getWeekday(parseIsoDate(day.date)) === SUNDAY;
  const numberColor = isRedLetterDay ? '$rubricText' : '$primaryText';
  const hasOutline = needsSwatchOutline(day.colour) && !isOutsideEdition;
  return (
    <Touchable
      label={label}
      isSelected={isSelected}
      onPress={() => onPress(day.date)}
      flexGrow={1}
      minWidth={0}
      padding={1.5}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: isOutsideEdition ? palette.pageBackground : palette.swatchTint },
        ]}
      >
        <View
          style={[
            styles.stripe,
            { backgroundColor: isOutsideEdition ? palette.border : palette.swatch },
            hasOutline && { borderBottomWidth: 1, borderColor: palette.border },
          ]}
        />
        {hasOutline && <View style={[styles.outline, { borderColor: palette.border }]} />}
        <AppText variant="row" maxScale={1.2} color={isOutsideEdition ? '$secondaryText' : numberColor}>
          {splitIsoDate(day.date).day}
        </AppText>
        <View style={styles.signs}>
          {isListedFeast(day, edition) && (
            <FeastSignIcon
              feast={day}
              size={13}
              color={isOutsideEdition ? palette.secondaryText : undefined}
            />
          )}
          <FastIcon fast={day.fast} size={10} />
        </View>
        {hasTitle && (
          <AppText
            variant="caption"
            baseSize={11}
            maxScale={1.1}
            minLineWidth={MIN_TITLED_CELL_WIDTH - SPACE.md}
            numberOfLines={4}
            alignSelf="stretch"
            textAlign="center"
            paddingHorizontal="$xs"
            marginVertical="$xxs"
          >
            {day.shortTitle ?? day.feastTitle}
          </AppText>
        )}
        {hasNameDay && (
          <View style={styles.nameDayMark}>
            <NameDayMark />
          </View>
        )}
        {day.hasOrders && (
          <View style={styles.ordersMark}>
            <SeveralOrdersMark />
          </View>
        )}
      </View>
      {(isToday || isSelected) && (
        <View style={[styles.ring, { borderColor: isToday ? palette.primaryText : routePalette.accent }]} />
      )}
    </Touchable>
  );
});
