import { useState } from 'react';
import { XStack } from 'tamagui';

import { formatByteCount } from '../../../core/i18n/formatByteCount';
import { formatFullDate } from '../../../core/i18n/formatDate';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { downloadsMessages } from '../../../core/i18n/messages/downloadsMessages';
import type { CacheStatistics } from '../../../data/local/dayCache';
import type { SyncProgress } from '../../../domain/daySync';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Card, Divider } from '../../components/surfaces';
import { useCacheStatistics } from '../../hooks/useCacheStatistics';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectDownload } from '../../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cancelDownload, clearCache, startDownload } from '../../store/syncThunks';
import { DownloadResultBanner } from './DownloadResultBanner';

function CacheFigures({ statistics: { dayCount, byteCount, range } }: { statistics: CacheStatistics }) {
  const language = useSetting('language');
  if (!range) return <AppText variant="feastTitle">{downloadsMessages[language].empty}</AppText>;
  const boundaryDates = [...new Set([range.firstDate, range.lastDate])];
  return (
    <>
      <AppText variant="feastTitle">
        {dateMessages[language].formatDayCount(dayCount)} · {formatByteCount(byteCount, language)}
      </AppText>
      <AppText>{boundaryDates.map((date) => formatFullDate(date, language)).join(' — ')}</AppText>
    </>
  );
}

function DownloadProgress({ progress: { completedCount, totalCount } }: { progress: SyncProgress }) {
  const messages = useMessages(downloadsMessages);
  const { cancel } = useMessages(commonMessages);
  const dispatch = useAppDispatch();
  return (
    <Card borderRadius="$group" gap="$md">
      <XStack gap="$sm" alignItems="center">
        <AppText variant="row" flex={1}>
          {messages.downloading}
        </AppText>
        <AppText variant="summary" color="$secondaryText">
          {messages.formatProgress(completedCount, totalCount)}
        </AppText>
      </XStack>
      <ProgressBar label={messages.downloading} fraction={completedCount / totalCount} />
      <Button variant="secondary" title={cancel} onPress={() => dispatch(cancelDownload())} />
    </Card>
  );
}

function ClearCacheButton() {
  const messages = useMessages(downloadsMessages);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmClearing() {
    setIsConfirming(false);
    const isCleared = await dispatch(clearCache());
    setHasFailed(!isCleared);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="trash-alt"
        title={messages.clearCache}
        onPress={() => setIsConfirming(true)}
      />
      {hasFailed && <Banner isError icon="exclamation-triangle" title={messages.clearFailed} />}
      <ConfirmDialog
        isOpen={isConfirming}
        icon="trash-alt"
        title={messages.clearTitle}
        message={messages.clearMessage}
        confirmTitle={messages.clearConfirm}
        onConfirm={() => void confirmClearing()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DownloadsScreen() {
  const messages = useMessages(downloadsMessages);
  const dispatch = useAppDispatch();
  const download = useAppSelector(selectDownload);
  const statistics = useCacheStatistics();
  return (
    <Screen title={messages.title}>
      <HeroCard>
        <AppText variant="label" color="$accent">
          {messages.onDevice}
        </AppText>
        {statistics && <CacheFigures statistics={statistics} />}
        <Divider marginVertical="$xs" />
        <AppText variant="summary" color="$secondaryText">
          {messages.explanation}
        </AppText>
      </HeroCard>
      {download.status === 'running' ? (
        <DownloadProgress progress={download.progress} />
      ) : (
        <Button icon="download" title={messages.download} onPress={() => void dispatch(startDownload())} />
      )}
      {download.status === 'finished' && <DownloadResultBanner result={download.result} />}
      <ClearCacheButton />
    </Screen>
  );
}
