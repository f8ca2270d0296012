import { SUNDAY } from '../../../core/date/dayNumber';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { AppText } from '../../components/AppText';
import { useMessages } from '../../hooks/useMessages';

/** Hidden from screen readers, because the label of each cell has its weekday. */
export function WeekdayLabel({ weekday }: { weekday: number }) {
  const { shortWeekdays } = useMessages(dateMessages);
  return (
    <AppText
      aria-hidden
      variant="label"
      maxScale={1.2}
      paddingVertical={6}
      textAlign="center"
      color={weekday === SUNDAY ? '$rubricText' : '$secondaryText'}
    >
      {shortWeekdays[weekday]}
    </AppText>
  );
}
