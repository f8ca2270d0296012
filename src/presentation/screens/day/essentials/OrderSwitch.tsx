import { listOrders } from '../../../../core/day/orders';
import type { OrderedDay } from '../../../../core/day/orders';
import { dayMessages } from '../../../../core/i18n/messages/dayMessages';
import { liturgyMessages } from '../../../../core/i18n/messages/liturgyMessages';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useMessages } from '../../../hooks/useMessages';
import { useAppDispatch } from '../../../store/hooks';
import { chooseOrder } from '../../../store/orderChoicesSlice';

/** Nothing on a day without orders. */
export function OrderSwitch({ day, isNarrow }: { day: OrderedDay; isNarrow: boolean }) {
  const dispatch = useAppDispatch();
  const messages = useMessages(dayMessages);
  // The letters match those in the instructions, whatever the interface language.
  const { orderLetters } = liturgyMessages[day.edition];
  if (day.orderId === null) return null;
  return (
    <SegmentedControl
      label={messages.order}
      options={listOrders(day).map(({ id, order }) => ({
        value: id,
        title: `${orderLetters[id]} · ${order.label}`,
      }))}
      value={day.orderId}
      columnCount={isNarrow ? 1 : 2}
      onChange={(orderId) => void dispatch(chooseOrder(day, orderId))}
    />
  );
}
