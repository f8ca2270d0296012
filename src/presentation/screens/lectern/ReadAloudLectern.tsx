import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import type { Reading } from '../../../core/day/dayEntry';
import { getReadingPositionKey } from '../../../core/day/readingPosition';
import { getReadAloudPositionId } from '../../../core/document/positionId';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { EmptyState } from '../../components/EmptyState';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useMessages } from '../../hooks/useMessages';
import { useReadAloudText } from '../../hooks/useReadAloudText';
import { Lectern } from './Lectern';
import type { LecternText } from './lecternText';

/** The reading belongs to the first `date`, which a night in the background replaces with the new today. */
function useCloseOnDateChange(date: IsoDate): void {
  const navigation = useNavigation();
  const [initialDate] = useState(date);
  useEffect(() => {
    if (date !== initialDate) navigation.navigate('Tabs', undefined, { pop: true });
  }, [date, initialDate, navigation]);
}

export function ReadAloudLectern({ reading }: { reading: Reading }) {
  const { day } = useDisplayedDay();
  const messages = useMessages(lecternMessages);
  const { readingKinds } = useMessages(liturgyMessages);
  useCloseOnDateChange(day.date);
  const result = useReadAloudText(reading);
  const readAloudText = result.status === 'ready' ? result.text : null;
  const content = useMemo(
    () => readAloudText && { kind: 'reading' as const, ...readAloudText },
    [readAloudText],
  );

  const text: LecternText = {
    content,
    title: `${readingKinds[reading.kind]} · ${reading.ref}`,
    notice: null,
    day: null,
    positionId: getReadAloudPositionId(day, reading),
  };
  const emptyState = result.status === 'unavailable' && (
    <EmptyState icon="book-open" title={messages.unavailableReading} detail={reading.ref} />
  );
  return <Lectern key={getReadingPositionKey(text.positionId)} text={text} emptyState={emptyState} />;
}
