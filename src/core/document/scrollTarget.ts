import type { Section } from '../day/dayEntry';
import type { ReadingPosition, TextAnchor } from '../day/readingPosition';
import { getAnchorAtOffset, getAnchorOffset, getSectionIndex } from './documentLayout';
import type { DocumentLayout } from './documentLayout';

/** What the top of the Day screen's viewport shows, in terms that survive a reflow. Distances are in dp. */
export type ScrollTarget =
  | { kind: 'essentials'; offset: number }
  | { kind: 'section'; sectionIndex: number }
  /** `gap` is the distance from the top of the viewport down to the anchor's line. */
  | { kind: 'anchor'; anchor: TextAnchor; gap: number }
  /** `offset` is measured from the end of the document. */
  | { kind: 'saints'; offset: number };

/** A part of the Day screen; a number is a section index. */
export type DayPart = 'essentials' | number | 'saints';

export interface ScrollGeometry {
  /** The height of everything above the document. */
  documentTop: number;
  /** Null until the document has been measured. */
  layout: DocumentLayout | null;
}

type ScrollPosition = Pick<ReadingPosition, 'anchor' | 'section' | 'scrollOffset'>;

export const TOP_TARGET: ScrollTarget = { kind: 'essentials', offset: 0 };
const DEFAULT_GAP = 10;

export function getPartTarget(part: DayPart): ScrollTarget {
  return typeof part === 'number' ? { kind: 'section', sectionIndex: part } : { kind: part, offset: 0 };
}

/** The preamble counts as part of the essentials. */
export function getTargetPart(target: ScrollTarget, layout: DocumentLayout | null): DayPart {
  if (target.kind === 'section') return target.sectionIndex;
  if (target.kind !== 'anchor') return target.kind;
  const sectionIndex = layout ? getSectionIndex(layout, target.anchor) : -1;
  return sectionIndex < 0 ? 'essentials' : sectionIndex;
}

export function getTargetAtOffset(offset: number, { documentTop, layout }: ScrollGeometry): ScrollTarget {
  const documentOffset = offset - documentTop;
  if (!layout || offset === 0 || documentOffset < -DEFAULT_GAP) return { kind: 'essentials', offset };
  if (documentOffset >= layout.height) return { kind: 'saints', offset: documentOffset - layout.height };
  const anchor = getAnchorAtOffset(layout, documentOffset);
  return { kind: 'anchor', anchor, gap: getAnchorOffset(layout, anchor) - documentOffset };
}

/** Null when `target` depends on a layout that has not been measured. */
export function getTargetOffset(
  target: ScrollTarget,
  { documentTop, layout }: ScrollGeometry,
): number | null {
  // The essentials can have become shorter, or have moved to their own pane.
  if (target.kind === 'essentials') return Math.min(target.offset, documentTop);
  if (!layout) return null;
  switch (target.kind) {
    case 'section':
      return documentTop + (layout.sections[target.sectionIndex]?.top ?? 0) - DEFAULT_GAP;
    case 'anchor':
      return documentTop + getAnchorOffset(layout, target.anchor) - target.gap;
    case 'saints':
      return documentTop + layout.height + target.offset;
  }
}

/** The stored form of `target`, in which the saints count as the last line. Null while the layout is unknown. */
export function convertTargetToPosition(
  target: ScrollTarget,
  geometry: ScrollGeometry,
  sections: readonly Section[],
): ScrollPosition | null {
  if (target.kind === 'essentials') return { anchor: null, section: null, scrollOffset: target.offset };
  const { documentTop, layout } = geometry;
  const scrollOffset = getTargetOffset(target, geometry);
  if (!layout || scrollOffset === null) return null;
  const anchor =
    target.kind === 'anchor' ? target.anchor : getAnchorAtOffset(layout, scrollOffset - documentTop);
  return { anchor, section: sections[getSectionIndex(layout, anchor)]?.kinds[0] ?? null, scrollOffset };
}

/** A position in another text of the same day, such as another order, gives the start of the same service. */
export function convertPositionToTarget(
  { anchor, section, scrollOffset }: ScrollPosition,
  sections: readonly Section[],
  { isSameText }: { isSameText: boolean },
): ScrollTarget {
  if (!anchor) return { kind: 'essentials', offset: scrollOffset };
  if (isSameText) return { kind: 'anchor', anchor, gap: DEFAULT_GAP };
  const sectionIndex = sections.findIndex(({ kinds }) => section !== null && kinds.includes(section));
  return sectionIndex < 0 ? TOP_TARGET : { kind: 'section', sectionIndex };
}
