import { TEXT_SCALE } from '../settings/textScale';

export type FontName =
  'thin' | 'regular' | 'semiBold' | 'bold' | 'serif' | 'serifBold' | 'serifItalic' | 'slavonic';

export interface TextStyle {
  font: FontName;
  fontSize: number;
  /** A multiple of `fontSize`. */
  lineHeight: number;
  isUpperCase?: boolean;
  /** Reading text follows `textScale` in full; interface text grows to `MAX_INTERFACE_SCALE`. */
  isReadingText?: boolean;
}

export const TEXT_STYLES = {
  title: { font: 'bold', fontSize: 26, lineHeight: 1.25 },
  heading: { font: 'bold', fontSize: 18, lineHeight: 1.3 },
  row: { font: 'semiBold', fontSize: 16, lineHeight: 1.35 },
  button: { font: 'bold', fontSize: 16, lineHeight: 1.35 },
  body: { font: 'regular', fontSize: 16, lineHeight: 1.45 },
  control: { font: 'semiBold', fontSize: 14, lineHeight: 1.4 },
  summary: { font: 'regular', fontSize: 14, lineHeight: 1.4 },
  badge: { font: 'semiBold', fontSize: 13, lineHeight: 1.35 },
  caption: { font: 'regular', fontSize: 12, lineHeight: 1.4 },
  label: { font: 'bold', fontSize: 12, lineHeight: 1.4, isUpperCase: true },
  tab: { font: 'semiBold', fontSize: 11, lineHeight: 1.3 },
  feastTitle: { font: 'serifBold', fontSize: 21, lineHeight: 1.3 },
  reading: { font: 'serif', fontSize: 18, lineHeight: 1.6, isReadingText: true },
  slavonic: { font: 'slavonic', fontSize: 22, lineHeight: 1.65, isReadingText: true },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_INTERFACE_SCALE = 1.4;

/** Grows evenly from 1 at the smallest `textScale` to `MAX_INTERFACE_SCALE` at the largest. */
export function getInterfaceScale(textScale: number): number {
  return 1 + ((MAX_INTERFACE_SCALE - 1) * (textScale - TEXT_SCALE.min)) / (TEXT_SCALE.max - TEXT_SCALE.min);
}
