import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { FlexWidgetStyle, HexColor } from 'react-native-android-widget';

import type { WidgetContent } from '../../src/core/widget/widgetTimeline';
import { createSvg, Label } from './widgetParts';

/** FontAwesome's utensils, cheese, fish, tint and leaf. */
const FAST_GLYPHS = { none: '\uf2e7', dairy: '\uf7ef', fish: '\uf578', fast: '\uf043', strict: '\uf06c' };

interface BadgesProps {
  content: WidgetContent;
  scale: number;
  /** Two plain lines instead of a row of two pills. */
  isStacked: boolean;
}

/** The colour and the fast, each as a mark and a name. */
export function Badges({ content, scale, isStacked }: BadgesProps) {
  const { palette } = content;
  const textProps = { size: 11 * scale, colour: palette.primaryText };
  const swatch = `<circle cx="6" cy="6" r="5.5" fill="${palette.swatch}" stroke="${content.swatchOutline}"/>`;
  const markStyle: FlexWidgetStyle = { width: 14 * scale, alignItems: 'center' };
  const pillStyle: FlexWidgetStyle = {
    height: 23 * scale,
    paddingHorizontal: 7 * scale,
    borderRadius: 11.5 * scale,
    backgroundColor: palette.accentTint as HexColor,
  };
  const badgeStyle: FlexWidgetStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 4 * scale,
    ...(!isStacked && pillStyle),
  };
  return (
    <FlexWidget style={isStacked ? { flexGap: scale } : { flexDirection: 'row', flexGap: 5 * scale }}>
      <FlexWidget style={badgeStyle}>
        <FlexWidget style={markStyle}>
          <SvgWidget svg={createSvg(12, 12, swatch)} style={{ width: 10 * scale, height: 10 * scale }} />
        </FlexWidget>
        <Label {...textProps} font="semiBold" text={content.colourName} />
      </FlexWidget>
      <FlexWidget style={badgeStyle}>
        <FlexWidget style={markStyle}>
          <Label {...textProps} font="icons" text={FAST_GLYPHS[content.fast]} />
        </FlexWidget>
        <Label {...textProps} font="semiBold" text={content.fastName} />
      </FlexWidget>
    </FlexWidget>
  );
}
