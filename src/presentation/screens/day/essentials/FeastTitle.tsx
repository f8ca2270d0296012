import { View, XStack } from 'tamagui';

import { FEAST_SIGN } from '../../../../core/day/dayEntry';
import type { OrderedDay } from '../../../../core/day/orders';
import { fitFeastTitle } from '../../../../core/layout/fitFeastTitle';
import { SPACE } from '../../../../core/theme/metrics';
import { TEXT_STYLES } from '../../../../core/theme/typography';
import { AppText } from '../../../components/AppText';
import { FeastSignIcon } from '../../../components/FeastSignIcon';
import { useInterfaceScale } from '../../../hooks/useInterfaceScale';

const SIGN_SIZE = 20;

/** `width` is in dp and includes the sign. */
export function FeastTitle({ day, width }: { day: OrderedDay; width: number }) {
  const hasSign = day.edition === 'ro' ? day.printedSign !== null : day.feastSign !== FEAST_SIGN.none;
  const { title, baseSize, maxScale } = fitFeastTitle(day, hasSign ? width - SIGN_SIZE - SPACE.sm : width);
  const lineHeight = baseSize * TEXT_STYLES.feastTitle.lineHeight * Math.min(useInterfaceScale(), maxScale);
  return (
    <XStack alignItems="flex-start" gap="$sm">
      {hasSign && (
        <View height={lineHeight} justifyContent="center">
          <FeastSignIcon feast={day} size={SIGN_SIZE} />
        </View>
      )}
      <AppText variant="feastTitle" role="heading" baseSize={baseSize} maxScale={maxScale} flex={1}>
        {title}
      </AppText>
    </XStack>
  );
}
