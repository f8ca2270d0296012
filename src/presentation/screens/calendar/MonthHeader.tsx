import { useState } from 'react';
import { XStack } from 'tamagui';

import { formatMonthAndYear } from '../../../core/i18n/formatDate';
import { calendarMessages } from '../../../core/i18n/messages/calendarMessages';
import { fastSeasonMessages } from '../../../core/i18n/messages/fastSeasonMessages';
import { listMonthFastSeasons } from '../../../core/month/monthFeasts';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';
import { MonthPicker } from './MonthPicker';
import type { VisibleMonth } from './useVisibleMonth';

/** The month's name, which opens the picker, with its fasts and the arrows. */
export function MonthHeader({ visibleMonth, isCompact }: { visibleMonth: VisibleMonth; isCompact: boolean }) {
  const { month, setMonth, canStepMonth, stepMonth } = visibleMonth;
  const language = useSetting('language');
  const edition = useSetting('edition');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const messages = calendarMessages[language];
  const title = formatMonthAndYear(month, language);
  const seasonNames = listMonthFastSeasons(edition, month).map(
    (season) => fastSeasonMessages[language][season],
  );
  return (
    <>
      <XStack alignItems="center" gap="$sm">
        <Touchable
          label={`${messages.chooseMonth}: ${title}`}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap={6}
          onPress={() => setIsPickerOpen(true)}
        >
          <AppText variant={isCompact ? 'heading' : 'title'} maxScale={1} flexShrink={1} aria-live="polite">
            {title}
          </AppText>
          <Icon name="caret-down" />
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={messages.previousMonth}
          isDisabled={!canStepMonth(-1)}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={messages.nextMonth}
          isDisabled={!canStepMonth(1)}
          onPress={() => stepMonth(1)}
        />
      </XStack>
      {seasonNames.length > 0 && (
        <AppText variant="summary" maxScale={1.1} color="$secondaryText">
          {seasonNames.join(' · ')}
        </AppText>
      )}
      <Sheet isOpen={isPickerOpen} title={messages.chooseMonth} onClose={() => setIsPickerOpen(false)}>
        <MonthPicker
          month={month}
          onSelect={(chosenMonth) => {
            setMonth(chosenMonth);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
