import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { Badges } from './Badges';
import { createSvg, getLineCount, Header, Label, Surface } from './widgetParts';
import type { LayoutProps } from './widgetParts';

const MIN_MEDIUM_WIDTH = 240;
const MIN_SCALE = 0.8;
const MAX_SCALE = 1.4;

/** Sizes in dp at scale 1. `fixedHeight` is taken by everything but the title. */
const SMALL = { width: 158, height: 158, fixedHeight: 104, titleSize: 14 };
const MEDIUM = { width: 320, height: 158, fixedHeight: 112, titleSize: 18 };

/** The small card, which becomes the medium one, with readings, when it is wide enough. */
export function DayLayout({ content, width, height }: LayoutProps) {
  const { palette } = content;
  const hasDay = content.dayOfMonth !== '';
  const isSmall = width < MIN_MEDIUM_WIDTH;
  const base = isSmall ? SMALL : MEDIUM;
  const scale = Math.max(MIN_SCALE, Math.min(width / base.width, height / base.height, MAX_SCALE));
  const titleSize = base.titleSize * scale * (isSmall ? content.shortTitleScale : 1);
  const decoration =
    `<circle cx="${width - 18}" cy="18" r="${52 * scale}" fill="${palette.swatchTint}"/>` +
    `<rect width="${width}" height="5" fill="${palette.swatch}"/>`;

  return (
    <Surface content={content}>
      <SvgWidget svg={createSvg(width, height, decoration)} style={{ width, height }} />
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 'match_parent',
          paddingTop: 16 * scale,
          paddingHorizontal: 14 * scale,
          paddingBottom: 12 * scale,
          flexGap: isSmall ? 1 : 5 * scale,
        }}
      >
        <Header
          content={content}
          label={isSmall ? content.relativeDay : content.dateLine}
          size={11 * scale}
        />
        {isSmall && hasDay && (
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 5 * scale }}>
            <Label text={content.dayOfMonth} font="semiBold" size={26 * scale} colour={palette.primaryText} />
            <FlexWidget style={{ paddingBottom: 3 * scale }}>
              <Label text={content.month} font="semiBold" size={13 * scale} colour={palette.primaryText} />
            </FlexWidget>
          </FlexWidget>
        )}
        <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' }}>
          <Label
            text={isSmall ? content.shortTitle : content.title}
            font="serifBold"
            size={titleSize}
            colour={palette.primaryText}
            maxLineCount={getLineCount(height - base.fixedHeight * scale, titleSize)}
          />
        </FlexWidget>
        {hasDay && <Badges content={content} scale={scale} hasFastName={!isSmall} />}
        {!isSmall && (
          <Label
            text={content.readings}
            font="regular"
            size={12 * scale}
            colour={palette.secondaryText}
            maxLineCount={2}
          />
        )}
      </FlexWidget>
    </Surface>
  );
}
