import { useMemo } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import { mySaintsMessages } from '../../../core/i18n/messages/mySaintsMessages';
import { useMessages } from '../../hooks/useMessages';
import { useNameDays } from '../../hooks/useNameDays';

/** Returns a function that names the user's name days on `date`, limited to `personIds` if given; null for none. */
export function useFormatNameDays(date: IsoDate): (personIds?: readonly string[]) => string | null {
  const { formatNameDay } = useMessages(mySaintsMessages);
  const dates = useMemo(() => [date], [date]);
  const entries = useNameDays(dates).get(date) ?? [];
  return (personIds) => {
    const labels = entries
      .filter(({ saintId }) => personIds?.includes(saintId) ?? true)
      .map(({ personLabel }) => personLabel);
    return labels.length > 0 ? formatNameDay(labels.join(', ')) : null;
  };
}
