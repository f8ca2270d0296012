import { Children } from 'react';
import type { ReactNode } from 'react';
import { Text } from 'tamagui';
import type { TextProps } from 'tamagui';

import { insertSoftHyphens } from '../../core/document/hyphenation';
import { getInterfaceScale, MAX_INTERFACE_SCALE, TEXT_STYLES } from '../../core/theme/typography';
import type { TextStyle, TextVariant } from '../../core/theme/typography';
import { useSetting } from '../hooks/useSetting';

/** Slightly above the average for Russian in the app's fonts. */
const LETTER_WIDTH_EM = 0.62;

interface AppTextProps extends TextProps {
  children?: ReactNode;
  variant?: TextVariant;
  /** Replaces the variant's size at 100%. */
  baseSize?: number;
  /** A lower growth limit for interface text in a slot of fixed width. */
  maxScale?: number;
  /** The least width in dp that a line can have. A word that may be wider gets soft hyphens. */
  minLineWidth?: number;
}

function getHyphenationProps(children: ReactNode, lineWidthEm: number): TextProps {
  const minLetterCount = Math.ceil(lineWidthEm / LETTER_WIDTH_EM);
  const parts = Children.toArray(children);
  const hyphenatedParts = parts.map((part) =>
    typeof part === 'string' ? insertSoftHyphens(part, minLetterCount) : part,
  );
  if (hyphenatedParts.every((part, index) => part === parts[index])) return {};
  // Android ignores soft hyphens at its default frequency.
  return { children: hyphenatedParts, android_hyphenationFrequency: 'normal' };
}

/** All text of the interface. It applies the text size setting to size and line height together. */
export function AppText({
  variant = 'body',
  baseSize,
  maxScale = MAX_INTERFACE_SCALE,
  minLineWidth,
  ...textProps
}: AppTextProps) {
  const textScale = useSetting('textScale');
  const style: TextStyle = TEXT_STYLES[variant];
  const scale = style.isReadingText ? textScale / 100 : Math.min(getInterfaceScale(textScale), maxScale);
  const fontSize = (baseSize ?? style.fontSize) * scale;
  return (
    <Text
      color="$primaryText"
      textAlign="left"
      fontFamily={`$${style.font}`}
      fontSize={fontSize}
      lineHeight={Math.round(fontSize * style.lineHeight)}
      textTransform={style.isUpperCase ? 'uppercase' : 'none'}
      letterSpacing={style.isUpperCase ? 0.8 : 0}
      // Reading text ignores the system's font scale, so that it matches the text in the WebView.
      maxFontSizeMultiplier={style.isReadingText ? 1 : maxScale / scale}
      {...textProps}
      {...(minLineWidth !== undefined && getHyphenationProps(textProps.children, minLineWidth / fontSize))}
    />
  );
}
