import { View, XStack } from 'tamagui';

import { useDependencies } from '../hooks/useDependencies';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SELECTED_COLOURS = {
  solid: { background: '$accent', text: '$onAccent' },
  tinted: { background: '$accentTint', text: '$primaryText' },
} as const;

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; title: string }[];
  /** A value that no option has leaves every segment unselected. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Segments in a row; further ones wrap. All of them by default. */
  columnCount?: number;
  /** A lower growth limit for titles in a narrow control. */
  maxTextScale?: number;
  /** `tinted` is for a control directly beneath a solid one. */
  variant?: keyof typeof SELECTED_COLOURS;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
  maxTextScale,
  variant = 'solid',
}: SegmentedControlProps<Value>) {
  const { playSelectionHaptic } = useDependencies();
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      backgroundColor="$pageBackground"
      borderColor="$border"
      borderWidth={1}
      borderRadius="$control"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            isSelected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            flexBasis={`${Math.floor(100 / columnCount) - 1}%`}
            flexGrow={1}
            padding={3}
          >
            <View
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal={5}
              paddingVertical={3}
              borderRadius="$segment"
              borderWidth={1}
              borderColor={isSelected ? '$accent' : '$pageBackground'}
              backgroundColor={isSelected ? SELECTED_COLOURS[variant].background : '$pageBackground'}
            >
              <AppText
                variant="control"
                maxScale={maxTextScale}
                textAlign="center"
                color={isSelected ? SELECTED_COLOURS[variant].text : '$secondaryText'}
              >
                {option.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </XStack>
  );
}
