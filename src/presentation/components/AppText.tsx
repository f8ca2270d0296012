import { Text } from 'tamagui';
import type { TextProps } from 'tamagui';

import { getInterfaceScale, MAX_INTERFACE_SCALE, TEXT_STYLES } from '../../core/theme/typography';
import type { TextStyle, TextVariant } from '../../core/theme/typography';
import { useSetting } from '../hooks/useSetting';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Replaces the variant's size at 100%. */
  baseSize?: number;
  /** A lower growth limit for interface text in a slot of fixed width. */
  maxScale?: number;
}

/** All text of the interface. It applies the text size setting to size and line height together. */
export function AppText({
  variant = 'body',
  baseSize,
  maxScale = MAX_INTERFACE_SCALE,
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
    />
  );
}
