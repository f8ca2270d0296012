import type { DateRange } from '../../../core/date/dateRange';
import type { IsoDate } from '../../../core/date/isoDate';
import { getDayKey } from '../../../core/day/dayKey';
import type { DayId } from '../../../core/day/dayKey';
import { formatFullDate } from '../../../core/i18n/formatDate';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { regionMessages } from '../../../core/i18n/messages/regionMessages';
import { hasServicePlan } from '../../../core/typikon/hasServicePlan';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useEditionRange } from '../../hooks/useEditionRange';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { showDate, showProvisionalOrder } from '../../store/dayThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerStatus } from '../../store/serverSlice';
import { TextSkeleton } from './TextSkeleton';

function ProvisionalOrderButton({ day, variant }: { day: DayId; variant: 'primary' | 'secondary' }) {
  const dispatch = useAppDispatch();
  const messages = useMessages(dayMessages);
  if (!hasServicePlan(day.date)) return null;
  return (
    <Button
      variant={variant}
      paddingHorizontal="$md"
      title={messages.showProvisionalOrder}
      onPress={() => dispatch(showProvisionalOrder())}
    />
  );
}

function OfflineState({ day, onRetry }: { day: DayId; onRetry: () => void }) {
  const language = useSetting('language');
  const isUnreachable = useAppSelector(selectServerStatus) === 'unreachable';
  const { offlineTitle, offlineDetail } = lecternMessages[language];
  const detail = isUnreachable ? `${regionMessages[language].unreachable}.\n${offlineDetail}` : offlineDetail;
  return (
    <EmptyState icon="cloud-download-alt" title={offlineTitle} detail={detail}>
      <Button title={commonMessages[language].retry} onPress={onRetry} />
      <ProvisionalOrderButton day={day} variant="secondary" />
    </EmptyState>
  );
}

/** Null when `date` is inside the range. */
function findNearestRangeEnd(date: IsoDate, { firstDate, lastDate }: DateRange): IsoDate | null {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : null;
}

function UnpublishedState({ day }: { day: DayId }) {
  const dispatch = useAppDispatch();
  const language = useSetting('language');
  const today = useAppSelector(selectToday);
  const range = useEditionRange();
  const messages = dayMessages[language];
  const nearestDate = day.edition === 'ro' ? findNearestRangeEnd(day.date, range) : null;

  function formatDetail(): string | undefined {
    if (nearestDate) {
      return messages.formatEditionRange(
        formatFullDate(range.firstDate, language),
        formatFullDate(range.lastDate, language),
      );
    }
    return day.edition === 'ru' && day.date > today ? messages.notYetPublished : undefined;
  }

  return (
    <EmptyState
      icon="calendar-times"
      title={lecternMessages[language].unpublishedTitle}
      detail={formatDetail()}
    >
      <ProvisionalOrderButton day={day} variant="primary" />
      {nearestDate !== null && (
        <Button
          variant="secondary"
          title={messages.formatOpenDate(formatFullDate(nearestDate, language))}
          onPress={() => void dispatch(showDate(nearestDate))}
        />
      )}
    </EmptyState>
  );
}

/** Why the displayed day has no text, and what the user can do. Nothing when it has one. */
export function MissingInstructions() {
  const { day, status, retry } = useDisplayedDay();
  if (status === 'loading') return <TextSkeleton key={getDayKey(day)} />;
  if (status === 'offline') return <OfflineState day={day} onRetry={retry} />;
  return status === 'unpublished' ? <UnpublishedState day={day} /> : null;
}
