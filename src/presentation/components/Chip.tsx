import { AppText } from './AppText';
import { getSelectableSurface } from './surfaces';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  title: string;
}

export function Chip({ title, isSelected = false, ...touchableProps }: ChipProps) {
  return (
    <Touchable
      isSelected={isSelected}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      {...getSelectableSurface(isSelected, 12, 6)}
      {...touchableProps}
    >
      <AppText variant="control">{title}</AppText>
    </Touchable>
  );
}
