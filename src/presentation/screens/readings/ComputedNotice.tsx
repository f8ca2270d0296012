import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { AppText } from '../../components/AppText';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useMessages } from '../../hooks/useMessages';

/** Says that the displayed readings come from the app's rules. Renders nothing for an official day. */
export function ComputedNotice() {
  const { computedNotice } = useMessages(readingsMessages);
  const { day, status } = useDisplayedDay();
  if (day.sourceType === 'official' || status === 'loading') return null;
  return (
    <AppText variant="caption" color="$secondaryText" paddingHorizontal="$xs">
      {computedNotice}
    </AppText>
  );
}
