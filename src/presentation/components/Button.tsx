import { useHasShortLines } from '../hooks/useHasShortLines';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { BORDERED_SURFACE } from './surfaces';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { surface: { backgroundColor: '$accent' }, color: 'onAccent' },
  secondary: { surface: BORDERED_SURFACE, color: 'primaryText' },
  text: { surface: { minHeight: '$touchTarget' }, color: 'accent' },
  destructive: { surface: { backgroundColor: '$rubricText' }, color: 'onAccent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  icon?: string;
  variant?: keyof typeof BUTTON_VARIANTS;
}

export function Button({ title, icon, variant = 'primary', ...touchableProps }: ButtonProps) {
  const { surface, color } = BUTTON_VARIANTS[variant];
  const mayTitleWrap = useHasShortLines() && title.includes(' ');
  return (
    <Touchable
      label={title}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight="$button"
      paddingHorizontal={mayTitleWrap ? '$md' : '$lg'}
      paddingVertical="$sm"
      borderRadius="$button"
      {...surface}
      {...touchableProps}
    >
      {icon !== undefined && !mayTitleWrap && <Icon name={icon} size={15} color={color} />}
      <AppText variant="button" color={`$${color}`} textAlign="center" flexShrink={1}>
        {title}
      </AppText>
    </Touchable>
  );
}
