import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { useDependencies } from '../hooks/useDependencies';
import { AppText } from './AppText';
import { getSelectableSurface } from './surfaces';
import { Touchable } from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  summary?: string;
  trailing?: ReactNode;
}

interface RadioGroupProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      width={20}
      height={20}
      borderRadius="$pill"
      borderWidth={2}
      borderColor={isSelected ? '$accent' : '$secondaryText'}
      alignItems="center"
      justifyContent="center"
    >
      {isSelected && <View width={10} height={10} borderRadius="$pill" backgroundColor="$accent" />}
    </View>
  );
}

/** One card for each option. */
export function RadioGroup<Value>({ label, options, value, onChange }: RadioGroupProps<Value>) {
  const { playSelectionHaptic } = useDependencies();
  return (
    <YStack gap="$sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.title}
          role="radio"
          isSelected={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          flexDirection="row"
          alignItems="center"
          gap="$md"
          minHeight="$row"
          borderRadius="$button"
          {...getSelectableSurface(option.value === value, 16, 12)}
        >
          <RadioMark isSelected={option.value === value} />
          <YStack flex={1}>
            <AppText variant="row">{option.title}</AppText>
            {option.summary !== undefined && (
              <AppText variant="summary" color="$secondaryText">
                {option.summary}
              </AppText>
            )}
          </YStack>
          {option.trailing}
        </Touchable>
      ))}
    </YStack>
  );
}
