import { ORDER_IDS } from './dayEntry';
import type { DayEntry, Order, OrderId, Section } from './dayEntry';

/** A day as one order serves it: title, rank, colour, sections, readings and served saints are that order's. */
export interface OrderedDay extends DayEntry {
  /** Null on a day without orders. */
  orderId: OrderId | null;
}

export function listOrders(day: DayEntry): { id: OrderId; order: Order }[] {
  return ORDER_IDS.flatMap((id) => {
    const order = day.orders?.[id];
    return order ? [{ id, order }] : [];
  });
}

/** The sections of `day` and of each of its orders. */
export function listAllSections(day: DayEntry): Section[] {
  return [...day.sections, ...listOrders(day).flatMap(({ order }) => order.sections)];
}

/** Uses the default order when `requestedOrderId` is null or the day has no such order. */
export function applyOrder(day: DayEntry, requestedOrderId: OrderId | null): OrderedDay {
  const orders = listOrders(day);
  const selected =
    orders.find(({ id }) => id === requestedOrderId) ??
    orders.find(({ id }) => id === day.defaultOrder) ??
    orders[0];
  if (!selected) return { ...day, orderId: null };

  const { id: orderId, order } = selected;
  const principalSaint = day.saints.find(({ id }) => id === order.servedSaintIds[0]);
  return {
    ...day,
    orderId,
    feastTitle: order.feastTitle,
    shortTitle: order.shortTitle,
    serviceRank: order.serviceRank,
    feastSign: order.feastSign,
    printedSign: orderId === day.defaultOrder ? day.printedSign : (principalSaint?.printedSign ?? null),
    colour: order.colour,
    sections: order.sections,
    readings: day.readings.filter((reading) => reading.orderIds?.includes(orderId) ?? true),
    saints: day.saints.map((saint) => ({ ...saint, served: order.servedSaintIds.includes(saint.id) })),
  };
}
