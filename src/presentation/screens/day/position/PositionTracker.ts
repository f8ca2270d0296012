import type { IsoDate } from '../../../../core/date/isoDate';
import { getDayKey } from '../../../../core/day/dayKey';
import { hasInstructions } from '../../../../core/day/hasInstructions';
import type { OrderedDay } from '../../../../core/day/orders';
import { getReadingPositionKey } from '../../../../core/day/readingPosition';
import type { ReadingPosition, ReadingPositionId } from '../../../../core/day/readingPosition';
import { getAnchorContext, relocateAnchor } from '../../../../core/document/anchorContext';
import type { DocumentLayout } from '../../../../core/document/documentLayout';
import { findInstructionPosition, resolveTarget } from '../../../../core/document/instructionPosition';
import { getInstructionPositionId } from '../../../../core/document/positionId';
import {
  convertPositionToTarget,
  convertTargetToPosition,
  getPartTarget,
  getTargetAtOffset,
  getTargetOffset,
  getTargetPart,
  TOP_TARGET,
} from '../../../../core/document/scrollTarget';
import type { DayPart, ScrollGeometry, ScrollTarget } from '../../../../core/document/scrollTarget';
import { SIZE } from '../../../../core/theme/metrics';
import { ScrollDriver } from '../../../scroll/ScrollDriver';
import type { Scrollable } from '../../../scroll/ScrollDriver';

const SAVE_DELAY_MS = 500;
const EMPTY_LAYOUT: DocumentLayout = { height: 0, sections: [], paragraphs: [] };

interface PositionTrackerOptions {
  readPosition: (positionId: ReadingPositionId) => ReadingPosition | null;
  savePosition: (changes: ReadingPositionId & Partial<ReadingPosition>) => void;
  /** `isInText` is true once the row of chips above the document starts to leave the viewport. */
  onViewportChange: (viewport: { part: DayPart; isInText: boolean }) => void;
  /** The user has scrolled or jumped. */
  onUserMove: () => void;
}

/** Equal for two versions of one text. */
function getTextKey(day: OrderedDay): string {
  return [getReadingPositionKey(getInstructionPositionId(day)), day.orderId, hasInstructions(day)].join();
}

/**
 * Holds the Day screen's scroll view at the reading position, and saves that position.
 * Only the user moves the target, so no sequence of reflows can make it drift.
 */
export class PositionTracker {
  private readonly driver = new ScrollDriver();
  private readonly geometry: ScrollGeometry = { documentTop: 0, layout: null };
  private target = TOP_TARGET;
  /** What `toggleTop` returns to. */
  private targetBeforeTop = TOP_TARGET;
  private requestedTarget: { date: IsoDate; target: ScrollTarget } | null = null;
  /** The stored position as last read or written here. Another value means that the lectern has moved it. */
  private storedPosition: ReadingPosition | null = null;
  private isFocused = false;
  private hasUnsavedTarget = false;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private day: OrderedDay,
    private readonly options: PositionTrackerOptions,
  ) {
    this.loadStoredTarget();
  }

  readonly attachScrollView = (scrollView: Scrollable | null): void => this.driver.attach(scrollView);

  /** Call it whenever the document receives a new `day`. */
  setDay(day: OrderedDay): void {
    this.flush();
    const previousDay = this.day;
    this.day = day;
    if (getTextKey(day) !== getTextKey(previousDay)) this.openText(previousDay);
    else if (day.version !== previousDay.version && this.target.kind === 'anchor') {
      const context = getAnchorContext(this.target.anchor, previousDay);
      this.moveTarget({ ...this.target, anchor: relocateAnchor(this.target.anchor, context, day) });
    }
    this.geometry.layout = hasInstructions(day) ? null : EMPTY_LAYOUT;
    this.restoreOffset();
  }

  setFocused(isFocused: boolean): void {
    this.flush();
    this.isFocused = isFocused;
    if (isFocused && this.readStoredPosition() !== this.storedPosition) this.loadStoredTarget();
    this.restoreOffset();
  }

  readonly setLayout = (layout: DocumentLayout): void => {
    if (!hasInstructions(this.day)) return;
    this.geometry.layout = layout;
    this.restoreOffset();
  };

  /** Scrolls to the error that replaces the document. The target is retained until the next layout. */
  readonly handleRenderError = (): void => {
    if (!hasInstructions(this.day)) return;
    this.flush();
    this.geometry.layout = null;
    this.driver.scrollTo(this.geometry.documentTop);
  };

  setDocumentTop(documentTop: number): void {
    this.geometry.documentTop = documentTop;
    this.restoreOffset();
  }

  /** Call it after any change of the scroll view's or its content's size. */
  readonly restoreOffset = (): void => {
    const offset = getTargetOffset(this.target, this.geometry);
    if (offset === null) return;
    this.driver.scrollTo(offset);
    this.reportViewport();
  };

  readonly handleDragStart = (): void => this.driver.cancelCommand();

  handleScroll(offset: number, maxOffset: number): void {
    const isUserScroll = this.driver.recordScroll(offset, maxOffset);
    if (!this.isFocused || getTargetOffset(this.target, this.geometry) === null) return;
    if (isUserScroll) {
      this.moveTarget(getTargetAtOffset(this.driver.getOffset(), this.geometry));
      this.options.onUserMove();
    }
    this.reportViewport();
  }

  readonly jumpToPart = (part: DayPart): void => this.jumpToTarget(getPartTarget(part));

  /** Jumps to the top, or from there back, so that an accidental call does not lose the position. */
  readonly toggleTop = (): void => {
    const { target } = this;
    this.jumpToTarget(target === TOP_TARGET ? this.targetBeforeTop : TOP_TARGET);
    this.targetBeforeTop = target;
  };

  getTarget(): ScrollTarget {
    return this.target;
  }

  /** If `date` is the next one displayed, its text opens at `target` instead of its stored position. */
  requestTarget(date: IsoDate, target: ScrollTarget): void {
    this.requestedTarget = { date, target };
  }

  /** Saves a pending position at once. While Day is not focused, the position belongs to the lectern. */
  flush(): void {
    clearTimeout(this.saveTimer);
    const { day } = this;
    const position = convertTargetToPosition(this.target, this.geometry, day.sections);
    if (!this.hasUnsavedTarget || !this.isFocused || !position || !hasInstructions(day)) return;
    this.options.savePosition({
      ...getInstructionPositionId(day),
      ...position,
      orderId: day.orderId,
      anchorContext: position.anchor ? getAnchorContext(position.anchor, day) : [],
    });
    this.storedPosition = this.readStoredPosition();
    this.hasUnsavedTarget = false;
  }

  /** In order of precedence: the requested target, the stored position, the same service of the same day, the top. */
  private openText(previousDay: OrderedDay): void {
    const { day } = this;
    const position = convertTargetToPosition(this.target, this.geometry, previousDay.sections);
    this.target =
      position && getDayKey(day) === getDayKey(previousDay)
        ? convertPositionToTarget(position, day.sections, { isSameText: false })
        : TOP_TARGET;
    this.loadStoredTarget();

    if (this.requestedTarget?.date !== day.date) this.requestedTarget = null;
    if (this.requestedTarget && hasInstructions(day)) {
      this.moveTarget(this.requestedTarget.target);
      this.options.onUserMove();
      this.requestedTarget = null;
    }
  }

  private readStoredPosition(): ReadingPosition | null {
    return findInstructionPosition(this.day, this.options.readPosition);
  }

  private loadStoredTarget(): void {
    this.hasUnsavedTarget = false;
    this.targetBeforeTop = TOP_TARGET;
    this.storedPosition = this.readStoredPosition();
    if (this.storedPosition) this.target = resolveTarget(this.storedPosition, this.day);
  }

  private jumpToTarget(target: ScrollTarget): void {
    this.moveTarget(target);
    this.options.onUserMove();
    this.restoreOffset();
  }

  private moveTarget(target: ScrollTarget): void {
    this.target = target;
    this.hasUnsavedTarget = true;
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => this.flush(), SAVE_DELAY_MS);
  }

  private reportViewport(): void {
    const { documentTop, layout } = this.geometry;
    const isInText =
      hasInstructions(this.day) && this.driver.getOffset() > Math.max(0, documentTop - SIZE.touchTarget);
    this.options.onViewportChange({ part: getTargetPart(this.target, layout), isInText });
  }
}
