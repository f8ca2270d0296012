import { downloadsMessages } from '../../../core/i18n/messages/downloadsMessages';
import type { SyncResult } from '../../../domain/daySync';
import { Banner } from '../../components/Banner';
import { useMessages } from '../../hooks/useMessages';

const COUNT_KEYS = ['downloadedCount', 'currentCount', 'unpublishedCount', 'failedCount'] as const;

function classifyResult({ outcome, failedCount, unpublishedCount, totalCount }: SyncResult) {
  if (outcome !== 'completed') return outcome;
  if (failedCount > 0) return 'partlyFailed';
  if (unpublishedCount === totalCount) return 'nonePublished';
  return unpublishedCount > 0 ? 'partlyPublished' : 'completed';
}

export function DownloadResultBanner({ result }: { result: SyncResult }) {
  const messages = useMessages(downloadsMessages);
  const resultKind = classifyResult(result);
  const isError = resultKind === 'offline' || resultKind === 'partlyFailed';
  const counts = COUNT_KEYS.filter((key) => result[key] > 0).map(
    (key) => `${messages.counts[key]}: ${result[key]}.`,
  );
  return (
    <Banner
      isError={isError}
      icon={isError ? 'exclamation-triangle' : 'info-circle'}
      title={messages.outcomes[resultKind]}
      detail={resultKind === 'offline' ? messages.offlineDetail : counts.join(' ') || undefined}
    />
  );
}
