/** A scroll view rounds its offset to device pixels. */
const OFFSET_TOLERANCE = 1;
const RETRY_INTERVAL_MS = 50;
const MAX_RETRY_COUNT = 10;

export interface Scrollable {
  scrollTo: (options: { y: number; animated: boolean }) => void;
}

function isSameOffset(first: number, second: number): boolean {
  return Math.abs(first - second) <= OFFSET_TOLERANCE;
}

/**
 * Moves a scroll view and distinguishes the user's scrolling from the events that this causes.
 * Drag events cannot do that: a mouse wheel, a keyboard and a screen reader scroll without them.
 */
export class ScrollDriver {
  private scrollView: Scrollable | null = null;
  private reportedOffset = 0;
  /** The current offset, then the requested ones whose events have not arrived, oldest first. */
  private expectedOffsets = [0];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  attach(scrollView: Scrollable | null): void {
    clearTimeout(this.retryTimer);
    this.scrollView = scrollView;
  }

  getOffset(): number {
    return this.reportedOffset;
  }

  /**
   * Repeats the command until an event confirms `offset`. Android runs a view command before the pending
   * layout changes of the same frame, and both platforms clamp it to the content height at that moment.
   */
  scrollTo(offset: number, retryCount = MAX_RETRY_COUNT): void {
    clearTimeout(this.retryTimer);
    const y = Math.max(0, offset);
    if (this.expectedOffsets.at(-1) !== y) this.expectedOffsets.push(y);
    this.scrollView?.scrollTo({ y, animated: false });
    if (retryCount === 0 || isSameOffset(y, this.reportedOffset)) return;
    this.retryTimer = setTimeout(() => this.scrollTo(y, retryCount - 1), RETRY_INTERVAL_MS);
  }

  /** Records a scroll event. False when `scrollTo` caused it, or a clamp to a smaller `maxOffset`. */
  recordScroll(eventOffset: number, maxOffset: number): boolean {
    // iOS reports offsets beyond both ends while it bounces.
    const clampOffset = (offset: number) => Math.max(0, Math.min(offset, maxOffset));
    this.reportedOffset = clampOffset(eventOffset);
    const matchIndex = this.expectedOffsets.findIndex((offset) =>
      isSameOffset(clampOffset(offset), this.reportedOffset),
    );
    const isUserScroll = matchIndex < 0;
    if (isUserScroll) clearTimeout(this.retryTimer);
    this.expectedOffsets = isUserScroll ? [this.reportedOffset] : this.expectedOffsets.slice(matchIndex);
    return isUserScroll;
  }
}
