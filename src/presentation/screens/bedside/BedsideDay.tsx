import { XStack, YStack } from 'tamagui';

import type { Palette } from '../../../core/theme/palette';
import type { WidgetDay } from '../../../core/widget/widgetTimeline';
import { AppText } from '../../components/AppText';
import { FeastSignIcon } from '../../components/FeastSignIcon';

/** The screen does not scroll, and its text is already sized to the window. */
const MAX_TEXT_SCALE = 1.15;

interface BedsideDayProps {
  day: WidgetDay;
  palette: Palette;
  /** 1 on a phone. */
  scale: number;
  isCentered: boolean;
}

export function BedsideDay({ day, palette, scale, isCentered }: BedsideDayProps) {
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <YStack flexShrink={1} gap={10 * scale} alignItems={isCentered ? 'center' : 'flex-start'}>
      <AppText
        variant="label"
        baseSize={13 * scale}
        maxScale={MAX_TEXT_SCALE}
        textAlign={textAlign}
        style={{ color: palette.accent }}
      >
        {day.oldStyleLine}
      </AppText>
      <AppText
        variant="feastTitle"
        role="heading"
        baseSize={28 * scale}
        maxScale={1}
        numberOfLines={5}
        textAlign={textAlign}
        style={{ color: palette.primaryText }}
      >
        {day.title}
      </AppText>
      <XStack alignItems="center" gap="$sm" maxWidth="100%">
        <FeastSignIcon feast={day} size={20 * scale} color={palette.rubricText} />
        <AppText
          baseSize={18 * scale}
          maxScale={MAX_TEXT_SCALE}
          flexShrink={1}
          textAlign={textAlign}
          style={{ color: palette.secondaryText }}
        >
          {day.colourAndFast}
        </AppText>
      </XStack>
    </YStack>
  );
}
