import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { getBurnInOffset, MAX_BURN_IN_OFFSET } from '../../../core/bedside/bedsideClock';
import { getLocalDate } from '../../../core/date/isoDate';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { SPACE } from '../../../core/theme/metrics';
import { getBedsidePalette } from '../../../core/theme/bedsidePalette';
import { describeWidgetDay } from '../../../core/widget/describeWidgetDay';
import { getWidgetDate, isNightTime } from '../../../core/widget/widgetSchedule';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useWakeLock } from '../../hooks/useWakeLock';
import { BedsideClock } from './BedsideClock';
import { BedsideDay } from './BedsideDay';
import { useCurrentMinute } from './useCurrentMinute';
import { useDefaultOrderDay } from './useDefaultOrderDay';
import { useResumeOnClose } from './useResumeOnClose';

const MARGIN = SPACE.md + MAX_BURN_IN_OFFSET;
/** The shorter side of the window at which text has its base size. */
const BASE_WINDOW_SIZE = 390;
const MAX_SCALE = 1.7;

/** A clock and the day that the widgets show, for a phone that stands by the bed all night. */
export function BedsideScreen() {
  const navigation = useNavigation();
  const { close } = useMessages(commonMessages);
  const language = useSetting('language');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const time = useCurrentMinute();
  const day = useDefaultOrderDay(getWidgetDate(time));
  useWakeLock();
  useResumeOnClose();

  const palette = getBedsidePalette(day.colour, isNightTime(time));
  const isLandscape = width > height;
  const scale = Math.min(Math.min(width, height) / BASE_WINDOW_SIZE, MAX_SCALE);
  const contentWidth = width - insets.left - insets.right - 2 * MARGIN;
  const dividerSize = isLandscape ? { width: 1, height: 160 * scale } : { width: 160 * scale, height: 1 };

  return (
    <View
      flex={1}
      paddingTop={insets.top}
      paddingRight={insets.right}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      style={{ backgroundColor: palette.pageBackground }}
    >
      <View flex={1} margin={MARGIN} {...getBurnInOffset(time)}>
        <View
          flex={1}
          flexDirection={isLandscape ? 'row' : 'column'}
          alignItems="center"
          justifyContent="center"
          gap={SPACE.xxl * scale}
        >
          <BedsideClock
            time={time}
            palette={palette}
            width={contentWidth * (isLandscape ? 0.46 : 0.95)}
            scale={scale}
          />
          <View {...dividerSize} style={{ backgroundColor: palette.border }} />
          <BedsideDay
            day={describeWidgetDay(day, getLocalDate(time), language)}
            palette={palette}
            scale={scale}
            isCentered={!isLandscape}
          />
        </View>
        <Touchable
          position="absolute"
          top={-SPACE.md}
          left={0}
          justifyContent="center"
          paddingHorizontal="$sm"
          onPress={() => navigation.goBack()}
        >
          <AppText variant="summary" style={{ color: palette.secondaryText }}>
            {close}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
