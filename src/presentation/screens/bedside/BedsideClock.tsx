import { Text, YStack } from 'tamagui';

import { formatClockTime } from '../../../core/bedside/bedsideClock';
import { getLocalDate } from '../../../core/date/isoDate';
import { formatWeekdayAndDate } from '../../../core/i18n/formatDate';
import type { Palette } from '../../../core/theme/palette';
import { AppText } from '../../components/AppText';
import { useSetting } from '../../hooks/useSetting';

/** Slightly more than the width of `00:00`, in font sizes. */
const TIME_WIDTH_EM = 2.9;

interface BedsideClockProps {
  time: Date;
  palette: Palette;
  width: number;
  /** 1 on a phone. */
  scale: number;
}

/** The digits fill `width`, so they follow neither the app's text size nor the system's. */
export function BedsideClock({ time, palette, width, scale }: BedsideClockProps) {
  const language = useSetting('language');
  const fontSize = Math.floor(width / TIME_WIDTH_EM);
  return (
    <YStack width={width} alignItems="center">
      <Text
        role="timer"
        fontFamily="$thin"
        fontSize={fontSize}
        lineHeight={Math.round(fontSize * 1.15)}
        letterSpacing={0}
        allowFontScaling={false}
        style={{ color: palette.primaryText, fontVariant: ['tabular-nums'] }}
      >
        {formatClockTime(time)}
      </Text>
      <AppText baseSize={18 * scale} textAlign="center" style={{ color: palette.secondaryText }}>
        {formatWeekdayAndDate(getLocalDate(time), language)}
      </AppText>
    </YStack>
  );
}
