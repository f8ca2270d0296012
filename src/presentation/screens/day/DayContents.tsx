import { View, YStack } from 'tamagui';

import type { OrderedDay } from '../../../core/day/orders';
import type { DayPart } from '../../../core/document/scrollTarget';
import { formatSectionTitle } from '../../../core/document/sectionHeading';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';

interface DayContentsProps {
  day: OrderedDay;
  currentPart: DayPart;
  onSelect: (part: DayPart) => void;
  onOpenLectern: () => void;
}

export function DayContents({ day, currentPart, onSelect, onOpenLectern }: DayContentsProps) {
  const language = useSetting('language');
  const messages = dayMessages[language];

  function renderEntry(part: DayPart, title: string) {
    const isSelected = part === currentPart;
    return (
      <Touchable
        key={part}
        role="tab"
        isSelected={isSelected}
        justifyContent="center"
        paddingHorizontal={10}
        paddingVertical="$sm"
        borderRadius="$control"
        backgroundColor={isSelected ? '$accentTint' : 'transparent'}
        onPress={() => onSelect(part)}
      >
        <AppText variant="control" maxScale={1.1} color={isSelected ? '$accent' : '$primaryText'}>
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <YStack gap="$sm">
      <View paddingLeft={6}>
        <SectionLabel>{messages.contents}</SectionLabel>
      </View>
      <YStack role="tablist" aria-label={messages.contents}>
        {renderEntry('essentials', messages.essentials)}
        {day.sections.map((section, index) => renderEntry(index, formatSectionTitle(section, language)))}
        {day.saints.length > 0 && renderEntry('saints', messages.saints)}
      </YStack>
      <Button
        icon="expand"
        title={lecternMessages[language].lectern}
        paddingHorizontal="$sm"
        onPress={onOpenLectern}
      />
    </YStack>
  );
}
