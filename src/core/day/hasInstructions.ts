import type { OrderedDay } from './orders';

/** False for a day that has only the computed essentials. */
export function hasInstructions({ sections, preambleHtml }: OrderedDay): boolean {
  return sections.length > 0 || preambleHtml !== null;
}
