import type { JSX } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { HexColor } from 'react-native-android-widget';

import {
  FEAST_SIGN_PATHS,
  FEAST_SIGN_STROKE_WIDTH,
  FEAST_SIGN_VIEW_SIZE,
} from '../../src/core/theme/feastSignPaths';
import { RADIUS } from '../../src/core/theme/metrics';
import type { WidgetContent } from '../../src/core/widget/widgetTimeline';
import { WIDGET_FONTS } from './widgetFonts';

const LINE_HEIGHT = 1.25;

export interface LayoutProps {
  content: WidgetContent;
  /** In dp. */
  width: number;
  height: number;
}

/** How many lines of `fontSize` fit in `height`, and at least one. */
export function getLineCount(height: number, fontSize: number): number {
  return Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT)));
}

interface LabelProps {
  text: string;
  font: keyof typeof WIDGET_FONTS;
  size: number;
  colour: string;
  maxLineCount?: number;
}

/** Ignores the system's font scale: a widget is an image of fixed size, and its text grows when the user resizes it. */
export function Label({ text, font, size, colour, maxLineCount = 1 }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLineCount}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily: WIDGET_FONTS[font].family,
        fontSize: size,
        lineHeight: size * LINE_HEIGHT,
        color: colour as HexColor,
      }}
    />
  );
}

/** `label` in capitals, with the feast's sign at the end of the line. */
export function Header({ content, label, size }: { content: WidgetContent; label: string; size: number }) {
  const { palette, feastSign } = content;
  const pathData = FEAST_SIGN_PATHS[feastSign];
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <Label text={label.toUpperCase()} font="semiBold" size={size} colour={palette.accent} />
      </FlexWidget>
      {pathData !== undefined && (
        <SvgWidget
          style={{ width: size * 1.5, height: size * 1.5 }}
          svg={createSvg(
            FEAST_SIGN_VIEW_SIZE,
            FEAST_SIGN_VIEW_SIZE,
            `<path d="${pathData}" fill="none" stroke="${palette.rubricText}" stroke-width="${FEAST_SIGN_STROKE_WIDTH}" stroke-linecap="round"/>`,
          )}
        />
      )}
    </FlexWidget>
  );
}

export function createSvg(width: number, height: number, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
}

/** The rounded card. A tap opens the day that it shows. */
export function Surface({
  content,
  children,
}: {
  content: WidgetContent;
  children: JSX.Element | JSX.Element[];
}) {
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        backgroundColor: content.palette.cardBackground as HexColor,
      }}
    >
      {children}
    </OverlapWidget>
  );
}
