import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Reading } from '../../../core/day/dayEntry';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { formatReadingLabel, formatReadingTitle } from '../../../core/scripture/readingHeading';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useMessages } from '../../hooks/useMessages';

/** Opens the only one of `readings` on the lectern, or asks which one to open. */
export function ReadAloudButton({ readings }: { readings: readonly Reading[] }) {
  const { readAloud } = useMessages(readingsMessages);
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyReading = readings.length === 1 ? readings[0] : undefined;

  function openLectern(reading: Reading) {
    setIsSheetOpen(false);
    navigation.navigate('Lectern', { reading });
  }

  return (
    <>
      <Button
        title={readAloud}
        icon="book-reader"
        isDisabled={readings.length === 0}
        onPress={() => (onlyReading ? openLectern(onlyReading) : setIsSheetOpen(true))}
      />
      <Sheet isOpen={isSheetOpen} title={readAloud} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {readings.map((reading, index) => (
            <ListRow
              key={index}
              icon="book-open"
              title={formatReadingTitle(reading)}
              summary={reading.label ? formatReadingLabel(reading.label) : undefined}
              onPress={() => openLectern(reading)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
