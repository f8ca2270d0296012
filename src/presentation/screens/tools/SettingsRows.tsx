import { formatByteCount } from '../../../core/i18n/formatByteCount';
import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { aboutMessages } from '../../../core/i18n/messages/aboutMessages';
import { appearanceMessages } from '../../../core/i18n/messages/appearanceMessages';
import { downloadsMessages } from '../../../core/i18n/messages/downloadsMessages';
import { myChurchMessages } from '../../../core/i18n/messages/myChurchMessages';
import { LANGUAGE_NAMES, regionMessages } from '../../../core/i18n/messages/regionMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCacheStatistics } from '../../hooks/useCacheStatistics';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../store/hooks';
import { selectServerStatus } from '../../store/serverSlice';
import { selectSettings } from '../../store/settingsSlice';
import { getToolLink } from './toolListProps';
import type { ToolListProps } from './toolListProps';

function useRegionSummary(): string {
  const language = useSetting('language');
  const status = useAppSelector(selectServerStatus);
  const messages = regionMessages[language];
  if (status === 'unknown') return LANGUAGE_NAMES[language];
  const serverSummary =
    status === 'unreachable'
      ? messages.shortUnreachable
      : messages.formatShortAnswering(messages.servers[status].title);
  return `${LANGUAGE_NAMES[language]} · ${serverSummary}`;
}

function useDownloadsSummary(): string | undefined {
  const language = useSetting('language');
  const statistics = useCacheStatistics();
  const messages = downloadsMessages[language];
  if (!statistics) return undefined;
  if (!statistics.range) return messages.empty;
  return `${messages.formatUntil(formatDayAndMonth(statistics.range.lastDate, language))} · ${formatByteCount(statistics.byteCount, language)}`;
}

/** Each row states its current value. */
export function SettingsRows(props: ToolListProps) {
  const { language, theme, textScale, dedication } = useAppSelector(selectSettings);
  const regionSummary = useRegionSummary();
  const downloadsSummary = useDownloadsSummary();
  const appearance = appearanceMessages[language];
  const myChurch = myChurchMessages[language];
  const about = aboutMessages[language];
  return (
    <RowGroup label={toolsMessages[language].settings}>
      <ListRow
        icon="globe-europe"
        title={regionMessages[language].title}
        summary={regionSummary}
        {...getToolLink(props, 'Region')}
      />
      <ListRow
        icon="palette"
        title={appearance.title}
        summary={appearance.formatSummary(appearance.themes[theme].title, textScale)}
        {...getToolLink(props, 'Appearance')}
      />
      <ListRow
        icon="church"
        title={myChurch.title}
        summary={myChurch.dedications[dedication ?? 'none'].title}
        {...getToolLink(props, 'MyChurch')}
      />
      <ListRow
        icon="download"
        title={downloadsMessages[language].title}
        summary={downloadsSummary}
        {...getToolLink(props, 'Downloads')}
      />
      <ListRow
        icon="info-circle"
        title={about.title}
        summary={about.summary}
        {...getToolLink(props, 'About')}
      />
    </RowGroup>
  );
}
