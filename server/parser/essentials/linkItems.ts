import type { Commemoration } from '../../../src/core/calendar/commemoration';
import { matchCommemoration } from '../../../src/core/saints/matchCommemoration';

/**
 * The computed commemoration that each printed item names, or null. No commemoration is linked twice.
 * An item that names several is linked to one of them and has the persons of them all.
 */
export function linkItems(itemTexts: string[], commemorations: Commemoration[]): (Commemoration | null)[] {
  const items = itemTexts.map((title) => ({ title, link: matchCommemoration(title, commemorations) }));
  const listUnlinked = () => commemorations.filter(({ id }) => !items.some(({ link }) => link?.id === id));

  // When several items match one commemoration, the closest is linked and the others are matched again.
  for (const commemoration of commemorations) {
    const namesakes = items.filter(({ link }) => link === commemoration);
    if (namesakes.length < 2) continue;
    const closest = matchCommemoration(commemoration.title, namesakes) ?? namesakes[0];
    for (const item of namesakes) {
      if (item !== closest) item.link = matchCommemoration(item.title, listUnlinked());
    }
  }

  for (const { title, personIds } of listUnlinked()) {
    const item = matchCommemoration(title, items);
    if (item?.link)
      item.link = { ...item.link, personIds: [...new Set([...item.link.personIds, ...personIds])] };
  }
  return items.map(({ link }) => link);
}
