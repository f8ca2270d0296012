import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { FlexWidgetStyle, HexColor } from 'react-native-android-widget';

import type { WidgetContent } from '../../src/core/widget/widgetTimeline';
import { createSvg, Label } from './widgetParts';

/** FontAwesome's cheese, fish, tint and leaf. */
const FAST_GLYPHS = { none: null, dairy: '\uf7ef', fish: '\uf578', fast: '\uf043', strict: '\uf06c' };

interface BadgesProps {
  content: WidgetContent;
  scale: number;
  hasFastName: boolean;
}

export function Badges({ content, scale, hasFastName }: BadgesProps) {
  const { palette } = content;
  const fastGlyph = FAST_GLYPHS[content.fast];
  const textProps = { size: 11 * scale, colour: palette.primaryText };
  const swatch = `<circle cx="6" cy="6" r="5.5" fill="${palette.swatch}" stroke="${content.swatchOutline}"/>`;
  const badgeStyle: FlexWidgetStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 5 * scale,
    height: 23 * scale,
    paddingHorizontal: 7 * scale,
    borderRadius: 11.5 * scale,
    backgroundColor: palette.accentTint as HexColor,
  };
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: 5 * scale }}>
      <FlexWidget style={badgeStyle}>
        <SvgWidget svg={createSvg(12, 12, swatch)} style={{ width: 10 * scale, height: 10 * scale }} />
        <Label {...textProps} font="semiBold" text={content.colourName} />
      </FlexWidget>
      {(hasFastName || fastGlyph !== null) && (
        <FlexWidget style={badgeStyle}>
          {fastGlyph !== null && <Label {...textProps} font="icons" text={fastGlyph} />}
          {hasFastName && <Label {...textProps} font="semiBold" text={content.fastName} />}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
