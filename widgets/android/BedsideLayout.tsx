import { FlexWidget } from 'react-native-android-widget';
import type { HexColor } from 'react-native-android-widget';

import { Header, Label, Surface } from './widgetParts';
import type { LayoutProps } from './widgetParts';

/** The side, in dp, of the square that the layout fills at scale 1. */
const BASE_SIZE = 320;

export function BedsideLayout({ content, width, height }: LayoutProps) {
  const { primaryText, secondaryText, border } = content.palette;
  const hasDay = content.dayOfMonth !== '';
  const scale = Math.min(width, height) / BASE_SIZE;
  return (
    <Surface content={content}>
      <FlexWidget
        style={{ width: 'match_parent', height: 'match_parent', padding: 20 * scale, flexGap: 6 * scale }}
      >
        {hasDay && (
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 14 * scale }}>
            <Label text={content.dayOfMonth} font="thin" size={76 * scale} colour={primaryText} />
            <FlexWidget>
              <Label text={content.month} font="regular" size={23 * scale} colour={primaryText} />
              <Label text={content.weekday} font="regular" size={16 * scale} colour={secondaryText} />
            </FlexWidget>
          </FlexWidget>
        )}
        {hasDay && (
          <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor: border as HexColor }} />
        )}
        <FlexWidget
          style={{ width: 'match_parent', height: 0, flex: 1, justifyContent: 'center', flexGap: 6 * scale }}
        >
          <Header content={content} label={content.oldStyleLine} size={13 * scale} />
          <Label
            text={content.title}
            font="serifBold"
            size={23 * scale}
            colour={primaryText}
            maxLineCount={4}
          />
        </FlexWidget>
        <Label text={content.colourAndFast} font="regular" size={16 * scale} colour={secondaryText} />
      </FlexWidget>
    </Surface>
  );
}
