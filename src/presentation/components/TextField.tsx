import { useState } from 'react';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { SIZE } from '../../core/theme/metrics';
import { TEXT_STYLES } from '../../core/theme/typography';
import { useInterfaceScale } from '../hooks/useInterfaceScale';
import { useMessages } from '../hooks/useMessages';
import { usePalette } from '../theme/AccentProvider';
import { FONTS } from '../theme/fonts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BORDERED_SURFACE } from './surfaces';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: string;
  /** Buttons beside the field. */
  actions?: ReactNode;
  /** Shown beneath the field. */
  error?: string | null;
}

export function TextField({ label, icon, actions, error, ...inputProps }: TextFieldProps) {
  const messages = useMessages(commonMessages);
  const palette = usePalette();
  const fontSize = TEXT_STYLES.body.fontSize * useInterfaceScale();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? '$accent' : '$border';
  return (
    <YStack gap="$xs">
      <AppText variant="control" color="$secondaryText" paddingHorizontal="$xs">
        {label}
      </AppText>
      <XStack alignItems="center" gap="$sm">
        <XStack
          flex={1}
          {...BORDERED_SURFACE}
          borderColor={error ? '$rubricText' : restingBorderColor}
          borderRadius="$control"
          alignItems="center"
          gap={10}
          paddingLeft={14}
          paddingRight={inputProps.value === '' ? 14 : 0}
        >
          {icon !== undefined && <Icon name={icon} size={15} />}
          <TextInput
            aria-label={label}
            allowFontScaling={false}
            placeholderTextColor={palette.secondaryText}
            cursorColor={palette.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // The border of the field shows focus, so the input draws no outline of its own.
            style={{
              flex: 1,
              minWidth: 0,
              minHeight: SIZE.button - 2,
              color: palette.primaryText,
              fontFamily: FONTS.regular.family,
              fontSize,
              outlineWidth: 0,
              outlineStyle: 'solid',
            }}
            {...inputProps}
          />
          {inputProps.value !== '' && (
            <IconButton
              icon="times-circle"
              label={messages.clear}
              borderWidth={0}
              onPress={() => inputProps.onChangeText('')}
            />
          )}
        </XStack>
        {actions}
      </XStack>
      {error ? (
        <AppText
          variant="summary"
          role="alert"
          aria-live="polite"
          color="$rubricText"
          paddingHorizontal="$xs"
        >
          {error}
        </AppText>
      ) : null}
    </YStack>
  );
}
