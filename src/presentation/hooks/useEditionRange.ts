import type { DateRange } from '../../core/date/dateRange';
import { getEditionRange } from '../../core/day/editionRange';
import { useAppSelector } from '../store/hooks';

/** The dates that the selected edition covers. */
export function useEditionRange(): DateRange {
  return useAppSelector(({ settings: { edition }, manifestRanges }) =>
    getEditionRange(edition, manifestRanges[edition]),
  );
}
