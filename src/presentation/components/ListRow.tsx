import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { useHasShortLines } from '../hooks/useHasShortLines';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 14,
  minHeight: '$row',
  paddingHorizontal: 14,
  paddingVertical: 10,
} as const;

/** The gutters, padding, leading tile and trailing icon of a row. */
const NON_TEXT_WIDTH = 164;

interface ListRowProps {
  title: string;
  /** Above the title: the name of a value that `title` states. */
  caption?: string;
  /** Below the title: the current value, or a detail. */
  summary?: string;
  icon?: string;
  /** Instead of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control: screen readers cannot reach it there. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  caption,
  summary,
  icon,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps) {
  const hasShortLines = useHasShortLines();
  const minLineWidth = useWindowLayout().minPaneWidth - NON_TEXT_WIDTH;
  const content = (
    <>
      {leading}
      {icon !== undefined && !hasShortLines && <IconTile icon={icon} isOnTint={isSelected} />}
      <YStack flex={1}>
        {caption !== undefined && (
          <AppText variant="summary" color="$secondaryText" minLineWidth={minLineWidth}>
            {caption}
          </AppText>
        )}
        <AppText variant="row" minLineWidth={minLineWidth}>
          {title}
        </AppText>
        {summary !== undefined && (
          <AppText variant="summary" color="$secondaryText" minLineWidth={minLineWidth}>
            {summary}
          </AppText>
        )}
      </YStack>
      {trailing ?? (onPress && <Icon name="chevron-right" size={13} />)}
    </>
  );
  if (!onPress) return <View {...ROW_LAYOUT}>{content}</View>;
  return (
    <Touchable
      {...ROW_LAYOUT}
      backgroundColor={isSelected ? '$accentTint' : 'transparent'}
      isSelected={isSelected}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
