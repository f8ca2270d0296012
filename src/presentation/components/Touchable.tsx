import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, ViewStyle } from 'react-native';
import { useStyle } from 'tamagui';
import type { ViewStyle as TamaguiViewStyle } from 'tamagui';

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps
  extends TamaguiViewStyle, Pick<PressableProps, 'hitSlop' | 'onLayout' | 'testID'> {
  onPress: () => void;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  /** For screen readers. Omit it when the text inside says the same. */
  label?: string;
  isSelected?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** False keeps hardware keys from moving focus to this control. */
  isFocusable?: boolean;
  children?: ReactNode;
}

/** The base of every control: a role, a state, a 44 dp target and feedback while pressed. */
export function Touchable({
  onPress,
  role = 'button',
  label,
  isSelected,
  isExpanded,
  isDisabled = false,
  isFocusable = true,
  hitSlop,
  onLayout,
  testID,
  children,
  ...styleProps
}: TouchableProps) {
  const style = useStyle(
    { minHeight: '$touchTarget', minWidth: '$touchTarget', ...styleProps },
    { resolveValues: 'value' },
  ) as ViewStyle;
  const isCheckable = role === 'radio' || role === 'checkbox' || role === 'switch';
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      focusable={isFocusable}
      tabIndex={isFocusable ? 0 : -1}
      hitSlop={hitSlop}
      onLayout={onLayout}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [style, { opacity: pressed ? PRESSED_OPACITY : restingOpacity }]}
    >
      {children}
    </Pressable>
  );
}
