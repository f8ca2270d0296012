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
 * Drag events alone cannot do that: a mouse wheel, a keyboard and a screen reader scroll without them.
 */
export class ScrollDriver {
  private scrollView: Scrollable | null = null;
  private reportedOffset = 0;
  /** The last offset that the user reached or `scrollTo` requested. It can exceed the content. */
  private expectedOffset = 0;
  /** True until an event confirms a command. Other events are stale: momentum, or an earlier command. */
  private isCommandPending = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  attach(scrollView: Scrollable | null): void {
    this.cancelCommand();
    this.scrollView = scrollView;
  }

  getOffset(): number {
    return this.reportedOffset;
  }

  /**
   * Repeats the command until an event reports `offset`. Android runs a view command before the pending
   * layout changes of the same frame, and both platforms clamp it to the content height at that moment.
   */
  scrollTo(offset: number): void {
    clearTimeout(this.retryTimer);
    this.expectedOffset = Math.max(0, offset);
    this.isCommandPending ||= !isSameOffset(this.expectedOffset, this.reportedOffset);
    this.sendCommand(this.isCommandPending ? MAX_RETRY_COUNT : 0);
  }

  cancelCommand(): void {
    clearTimeout(this.retryTimer);
    this.isCommandPending = false;
  }

  /** Records a scroll event, and returns true if the user caused it. */
  recordScroll(eventOffset: number, maxOffset: number): boolean {
    // iOS reports offsets beyond both ends while it bounces.
    const clampOffset = (offset: number) => Math.max(0, Math.min(offset, maxOffset));
    this.reportedOffset = clampOffset(eventOffset);
    const isExpected = isSameOffset(this.reportedOffset, clampOffset(this.expectedOffset));
    const isUserScroll = !isExpected && !this.isCommandPending;
    if (isExpected) this.isCommandPending = false;
    if (isUserScroll) this.expectedOffset = this.reportedOffset;
    if (isSameOffset(this.reportedOffset, this.expectedOffset)) this.cancelCommand();
    return isUserScroll;
  }

  private sendCommand(retryCount: number): void {
    this.scrollView?.scrollTo({ y: this.expectedOffset, animated: false });
    if (retryCount > 0)
      this.retryTimer = setTimeout(() => this.sendCommand(retryCount - 1), RETRY_INTERVAL_MS);
    else this.isCommandPending = false;
  }
}
