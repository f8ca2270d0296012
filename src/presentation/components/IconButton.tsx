import { Icon } from './Icon';
import { BORDERED_SURFACE } from './surfaces';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: string;
  label: string;
}

export function IconButton({ icon, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable
      {...BORDERED_SURFACE}
      width="$touchTarget"
      height="$touchTarget"
      borderRadius="$control"
      alignItems="center"
      justifyContent="center"
      {...touchableProps}
    >
      <Icon name={icon} size={15} />
    </Touchable>
  );
}
