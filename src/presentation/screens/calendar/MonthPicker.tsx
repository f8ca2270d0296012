import { useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { splitIsoDate } from '../../../core/date/isoDate';
import { formatIsoMonth, splitIsoMonth } from '../../../core/date/isoMonth';
import type { IsoMonth } from '../../../core/date/isoMonth';
import { NAVIGABLE_RANGE } from '../../../core/day/editionRange';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { yearMessages } from '../../../core/i18n/messages/yearMessages';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useMessages } from '../../hooks/useMessages';

const FIRST_YEAR = splitIsoDate(NAVIGABLE_RANGE.firstDate).year;
const LAST_YEAR = splitIsoDate(NAVIGABLE_RANGE.lastDate).year;
const YEARS_PER_PAGE = 12;

/** The page of years that contains `year`. */
function listPageYears(year: number): number[] {
  const firstYear = year - ((year - FIRST_YEAR) % YEARS_PER_PAGE);
  return Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index).filter(
    (pageYear) => pageYear <= LAST_YEAR,
  );
}

/** The twelve months of a year. Pressing the year replaces them with a page of years. */
export function MonthPicker({ month, onSelect }: { month: IsoMonth; onSelect: (month: IsoMonth) => void }) {
  const { months } = useMessages(dateMessages);
  const messages = useMessages(yearMessages);
  const chipLayout = {
    flexGrow: 1,
    flexBasis: useInterfaceScale() > 1.1 ? '45%' : '30%',
    paddingHorizontal: 0,
  } as const;
  const [year, setYear] = useState(splitIsoMonth(month).year);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const yearStep = isChoosingYear ? YEARS_PER_PAGE : 1;

  function chooseYear(chosenYear: number) {
    setYear(chosenYear);
    setIsChoosingYear(false);
  }

  return (
    <YStack gap="$md">
      <XStack alignItems="center" gap="$sm">
        <IconButton
          icon="chevron-left"
          label={isChoosingYear ? messages.earlierYears : messages.previousYear}
          isDisabled={year <= FIRST_YEAR}
          onPress={() => setYear(Math.max(FIRST_YEAR, year - yearStep))}
        />
        <Button
          variant="secondary"
          flex={1}
          minHeight="$touchTarget"
          icon={isChoosingYear ? 'caret-up' : 'caret-down'}
          title={String(year)}
          label={`${messages.year} ${year}`}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
        />
        <IconButton
          icon="chevron-right"
          label={isChoosingYear ? messages.laterYears : messages.nextYear}
          isDisabled={year >= LAST_YEAR}
          onPress={() => setYear(Math.min(LAST_YEAR, year + yearStep))}
        />
      </XStack>
      <XStack flexWrap="wrap" gap="$sm">
        {isChoosingYear
          ? listPageYears(year).map((pageYear) => (
              <Chip
                key={pageYear}
                {...chipLayout}
                title={String(pageYear)}
                isSelected={pageYear === year}
                onPress={() => chooseYear(pageYear)}
              />
            ))
          : months.map((title, index) => {
              const chipMonth = formatIsoMonth(year, index + 1);
              return (
                <Chip
                  key={title}
                  {...chipLayout}
                  title={title}
                  isSelected={chipMonth === month}
                  onPress={() => onSelect(chipMonth)}
                />
              );
            })}
      </XStack>
    </YStack>
  );
}
