import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addDays, getLocalInstant } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import type { Section } from '../../../core/day/dayEntry';
import { getDayKey } from '../../../core/day/dayKey';
import type { DayId } from '../../../core/day/dayKey';
import { applyOrder } from '../../../core/day/orders';
import { useDependencies } from '../../hooks/useDependencies';
import { selectToday } from '../../store/dateSlice';
import { selectDayRecord } from '../../store/daysSlice';
import { useAppSelector } from '../../store/hooks';

const TONIGHT_LINK_HOUR = 15;

interface TonightService {
  /** Tomorrow, to whose instructions the service belongs. */
  date: IsoDate;
  /** Null while tomorrow has no text on the device. */
  section: Section | null;
  sectionIndex: number;
}

function useHasTimePassed(timeMs: number): boolean {
  const { getCurrentTime } = useDependencies();
  const [checkedTimeMs, setCheckedTimeMs] = useState(() => getCurrentTime().getTime());

  useEffect(() => {
    if (checkedTimeMs >= timeMs) return undefined;
    const checkTime = () => setCheckedTimeMs(getCurrentTime().getTime());
    const timer = setTimeout(checkTime, timeMs - getCurrentTime().getTime());
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', checkTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [checkedTimeMs, timeMs, getCurrentTime]);

  return checkedTimeMs >= timeMs;
}

/** Tomorrow's first service on the eve, while today is displayed in the afternoon. */
export function useTonightService({ edition, date }: DayId): TonightService | null {
  const today = useAppSelector(selectToday);
  const tomorrowDate = addDays(today, 1);
  const tomorrowKey = getDayKey({ edition, date: tomorrowDate });
  const tomorrow = useAppSelector((state) => selectDayRecord(state, tomorrowKey).publishedDay);
  const orderId = useAppSelector((state) => state.orderChoices[tomorrowKey] ?? null);
  const isAfternoon = useHasTimePassed(getLocalInstant(today, TONIGHT_LINK_HOUR).getTime());
  if (date !== today || !isAfternoon) return null;
  if (!tomorrow) return { date: tomorrowDate, section: null, sectionIndex: 0 };

  const { sections } = applyOrder(tomorrow, orderId);
  const section = sections.find(({ servedOn }) => servedOn === 'eve');
  return section ? { date: tomorrowDate, section, sectionIndex: sections.indexOf(section) } : null;
}
