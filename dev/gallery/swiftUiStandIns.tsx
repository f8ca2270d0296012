import type { CSSProperties, ReactNode } from 'react';

import { WIDGET_FONTS } from '../../widgets/android/widgetFonts';

interface ViewProps {
  modifiers?: CSSProperties[];
  alignment?: string;
  spacing?: number;
  children?: ReactNode;
}

const ALIGNMENTS: Record<string, string> = {
  leading: 'start',
  firstTextBaseline: 'baseline',
  topTrailing: 'start end',
  bottom: 'end center',
  center: 'center',
};
const SYMBOL_GLYPHS: Record<string, string> = {
  plus: '\uf067',
  'plus.circle': '\uf067',
  'fork.knife': '\uf2e7',
  'fish.fill': '\uf578',
  'drop.fill': '\uf043',
  'leaf.fill': '\uf06c',
};
const RING_STYLE: CSSProperties = {
  width: '1.7em',
  height: '1.7em',
  margin: '0.1em',
  border: '0.26em solid',
  borderRadius: '50%',
  fontSize: '0.5em',
  lineHeight: 1.7,
  textAlign: 'center',
};

export function clampLines(lineCount: number): CSSProperties {
  return {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: lineCount,
    overflow: 'hidden',
  };
}

function renderBox(style: CSSProperties, { modifiers = [], children }: ViewProps, className?: string) {
  const mergedStyle = modifiers.reduce((result, modifier) => ({ ...result, ...modifier }), style);
  return (
    <div className={className} style={{ position: 'relative', boxSizing: 'border-box', ...mergedStyle }}>
      {children}
    </div>
  );
}

function renderStack(flexDirection: 'row' | 'column', props: ViewProps) {
  const alignItems = ALIGNMENTS[props.alignment ?? 'center'];
  return renderBox({ display: 'flex', flexDirection, alignItems, gap: props.spacing }, props, flexDirection);
}

function getFontFamily(weight = 'regular', design = 'default'): string {
  if (design === 'serif') return WIDGET_FONTS.serifBold.family;
  return WIDGET_FONTS[weight === 'thin' || weight === 'regular' ? weight : 'semiBold'].family;
}

/** A SwiftUI stack that holds a spacer fills its parent. */
export const SWIFT_UI_CSS =
  '.row:has(> .spacer) { width: 100% } .column:has(> .spacer) { width: 100%; height: 100% }';

/** CSS approximations of the widget extension's globals. Text is truncated where SwiftUI would first shrink it. */
export const SWIFT_UI_GLOBALS = {
  VStack: (props: ViewProps) => renderStack('column', props),
  HStack: (props: ViewProps) => renderStack('row', props),
  ZStack: (props: ViewProps) =>
    renderBox({ placeItems: ALIGNMENTS[props.alignment ?? 'center'] }, props, 'overlap'),
  Spacer: () => renderBox({ flex: 1 }, {}, 'spacer'),
  Text: (props: ViewProps) => renderBox({ flexShrink: 0, lineHeight: 1.19 }, props),
  Rectangle: (props: ViewProps) =>
    renderBox({ width: '100%', height: '100%', background: 'currentColor' }, props),
  Circle: (props: ViewProps) => renderBox({ borderRadius: '50%', background: 'currentColor' }, props),
  Image: ({
    systemName,
    size,
    color,
    modifiers,
  }: ViewProps & { systemName: string; size?: number; color?: string }) => {
    const hasRing = systemName.endsWith('circle');
    const style = { fontFamily: WIDGET_FONTS.icons.family, ...(hasRing && RING_STYLE) };
    const children = <div style={style}>{SYMBOL_GLYPHS[systemName]}</div>;
    const alignItems = hasRing ? 'end' : 'center';
    return renderBox(
      { display: 'flex', justifyContent: 'center', alignItems, fontSize: size, color },
      { modifiers, children },
    );
  },
  font: ({ size, weight, design }: { size: number; weight?: string; design?: string }) => ({
    fontSize: size,
    fontFamily: getFontFamily(weight, design),
  }),
  frame: (size: CSSProperties) => ({ ...size, maxWidth: 'none' }),
  padding: ({ all = 0, top = all, bottom = all, horizontal = all }: Record<string, number | undefined>) => ({
    padding: `${top}px ${horizontal}px ${bottom}px`,
  }),
  offset: ({ x, y }: { x: number; y: number }) => ({ left: x, top: y }),
  foregroundStyle: (color: string) => ({ color }),
  background: (background: string) => ({ background }),
  containerBackground: (background: string) => ({ background }),
  clipShape: (shape: string) => ({ overflow: 'hidden', borderRadius: shape === 'capsule' ? 999 : 0 }),
  lineLimit: clampLines,
  minimumScaleFactor: () => ({}),
  widgetURL: () => ({}),
  accessibilityElement: () => ({}),
  accessibilityLabel: () => ({}),
};
