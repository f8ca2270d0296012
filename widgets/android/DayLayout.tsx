import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { Badges } from './Badges';
import { createSvg, getLineCount, Header, Label, Surface } from './widgetParts';
import type { LayoutProps } from './widgetParts';

const MIN_MEDIUM_WIDTH = 240;
const MIN_SCALE = 0.8;
const MAX_SCALE = 1.4;

/** Sizes in dp at scale 1. `fixedHeight` is taken by everything but the title's lines, font padding included. */
const SMALL = {
  width: 158,
  height: 158,
  fixedHeight: 113,
  titleSize: 14,
  headerSize: 10,
  paddingTop: 12,
  gap: 3,
};
const MEDIUM = {
  width: 320,
  height: 158,
  fixedHeight: 112,
  titleSize: 18,
  headerSize: 11,
  paddingTop: 16,
  gap: 5,
};

/** The small card, which becomes the medium one when it is wide enough. */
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
          paddingTop: base.paddingTop * scale,
          paddingHorizontal: 14 * scale,
          paddingBottom: 12 * scale,
          flexGap: base.gap * scale,
        }}
      >
        <Header
          content={content}
          label={isSmall ? content.shortDateLine : content.dateLine}
          size={base.headerSize * scale}
        />
        <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' }}>
          <Label
            text={isSmall ? content.shortTitle : content.title}
            font="serifBold"
            size={titleSize}
            colour={palette.primaryText}
            maxLineCount={getLineCount(height - base.fixedHeight * scale, titleSize)}
          />
        </FlexWidget>
        {hasDay && <Badges content={content} scale={scale} isStacked={isSmall} />}
        {isSmall ? (
          <FlexWidget>
            {content.readingLines.map((line) => (
              <Label
                key={line}
                text={line}
                font="regular"
                size={10.5 * scale}
                colour={palette.secondaryText}
              />
            ))}
          </FlexWidget>
        ) : (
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
