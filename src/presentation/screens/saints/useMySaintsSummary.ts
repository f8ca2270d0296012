import { listUpcomingNameDays } from '../../../core/saints/myNameDays';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { selectMySaints } from '../../store/mySaintsSlice';
import { useFormatDaysUntil } from './useFormatDaysUntil';

/** «Крестник — через 12 дней», or null when My saints has no name day. */
export function useMySaintsSummary(): string | null {
  const formatDaysUntil = useFormatDaysUntil();
  const [nearest] = listUpcomingNameDays(useAppSelector(selectMySaints), useAppSelector(selectToday));
  return nearest?.memorial
    ? `${nearest.entry.personLabel} — ${formatDaysUntil(nearest.memorial.date)}`
    : null;
}
