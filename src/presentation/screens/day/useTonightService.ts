import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addDays, getLocalInstant } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import type { Section } from '../../../core/day/dayEntry';
import { getDayKey } from '../../../core/day/dayKey';
import type { DayId } from '../../../core/day/dayKey';
import { applyOrder } from '../../../core/day/orders';
import type { ReadingPosition } from '../../../core/day/readingPosition';
import { findInstructionPosition } from '../../../core/document/instructionPosition';
import { getPartTarget } from '../../../core/document/scrollTarget';
import type { ScrollTarget } from '../../../core/document/scrollTarget';
import { useDependencies } from '../../hooks/useDependencies';
import { selectToday } from '../../store/dateSlice';
import { selectDayRecord } from '../../store/daysSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOrderChoice } from '../../store/orderChoicesSlice';
import { getReadingPosition } from '../../store/readingPositionsSlice';

const TONIGHT_LINK_HOUR = 15;

interface TonightService {
  /** Tomorrow, to whose instructions the service belongs. */
  date: IsoDate;
  /** Null while tomorrow has no text on the device. */
  section: Section | null;
  /** Where the link opens tomorrow. Undefined selects the stored position. */
  getTarget: () => ScrollTarget | undefined;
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

/** True when the user has been reading a service of the evening since `afternoonTimeMs`. */
function isServiceInProgress(position: ReadingPosition | null, afternoonTimeMs: number): boolean {
  if (!position?.section || position.section === 'liturgy') return false;
  return Date.parse(position.updatedAt) >= afternoonTimeMs;
}

/** Tomorrow's first service on the eve, while today is displayed in the afternoon. */
export function useTonightService({ edition, date }: DayId): TonightService | null {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const tomorrowDate = addDays(today, 1);
  const tomorrowKey = getDayKey({ edition, date: tomorrowDate });
  const tomorrow = useAppSelector((state) => selectDayRecord(state, tomorrowKey).publishedDay);
  const orderId = useAppSelector((state) => tomorrow && selectOrderChoice(state, tomorrow));
  const afternoonTimeMs = getLocalInstant(today, TONIGHT_LINK_HOUR).getTime();
  const isAfternoon = useHasTimePassed(afternoonTimeMs);
  if (date !== today || !isAfternoon) return null;
  if (!tomorrow) return { date: tomorrowDate, section: null, getTarget: () => undefined };

  const day = applyOrder(tomorrow, orderId);
  const section = day.sections.find(({ servedOn }) => servedOn === 'eve');
  if (!section) return null;

  const getTarget = () => {
    const position = findInstructionPosition(day, (positionId) => dispatch(getReadingPosition(positionId)));
    return isServiceInProgress(position, afternoonTimeMs)
      ? undefined
      : getPartTarget(day.sections.indexOf(section));
  };
  return { date: tomorrowDate, section, getTarget };
}
