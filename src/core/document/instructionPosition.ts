import { hasInstructions } from '../day/hasInstructions';
import type { OrderedDay } from '../day/orders';
import type { ReadingPosition, ReadingPositionId, TextAnchor } from '../day/readingPosition';
import { getHeadingAnchor, relocateAnchor } from './anchorContext';
import { START_ANCHOR } from './documentLayout';
import { getInstructionPositionId } from './positionId';
import { convertPositionToTarget } from './scrollTarget';
import type { ScrollTarget } from './scrollTarget';

/** The stored position of `day`, or else that of the provisional order which it has replaced. */
export function findInstructionPosition(
  day: OrderedDay,
  readPosition: (positionId: ReadingPositionId) => ReadingPosition | null,
): ReadingPosition | null {
  if (!hasInstructions(day)) return null;
  return (
    readPosition(getInstructionPositionId(day)) ??
    readPosition(getInstructionPositionId({ ...day, version: 0 }))
  );
}

/** Where the Day screen opens `day`. `position` can come from an earlier version or another order. */
export function resolveTarget(position: ReadingPosition, day: OrderedDay): ScrollTarget {
  const isSameText =
    position.documentId === getInstructionPositionId(day).documentId && position.orderId === day.orderId;
  const target = convertPositionToTarget(position, day.sections, { isSameText });
  if (target.kind !== 'anchor') return target;
  return { ...target, anchor: relocateAnchor(target.anchor, position.anchorContext, day) };
}

/** Where the lectern opens `day`: at the words that `resolveTarget` shows. */
export function resolveAnchor(position: ReadingPosition, day: OrderedDay): TextAnchor {
  const target = resolveTarget(position, day);
  if (target.kind === 'section') return getHeadingAnchor(day, target.sectionIndex);
  return target.kind === 'anchor' ? target.anchor : START_ANCHOR;
}
