import { SIZE, SPACE } from '../../../core/theme/metrics';
import { ScrollDriver } from '../../scroll/ScrollDriver';
import type { Scrollable } from '../../scroll/ScrollDriver';

/** The pinned chips cover this much of the scroll view. */
const PINNED_HEIGHT = SIZE.touchTarget + 2 * SPACE.sm;

interface Box {
  top: number;
  height: number;
}

interface Measurable {
  getBoundingClientRect: () => Box;
}

interface MeasurableScrollView extends Scrollable {
  getInnerViewRef: () => Measurable | null;
}

/** Holds the first visible verse in view through a reflow. Only the user's scrolling changes that verse. */
export class VerseTracker {
  private readonly driver = new ScrollDriver();
  private scrollView: MeasurableScrollView | null = null;
  /** Every card and verse, with its box in the content as of the last layout. */
  private readonly boxesByView = new Map<Measurable, Box | null>();
  private anchor: { view: Measurable; box: Box; distance: number } | null = null;

  readonly attachScrollView = (scrollView: MeasurableScrollView | null): void => {
    this.scrollView = scrollView;
    this.driver.attach(scrollView);
  };

  /** Returns the function that removes `view`. */
  addView(view: Measurable): () => void {
    this.boxesByView.set(view, null);
    return () => void this.boxesByView.delete(view);
  }

  readonly handleDragStart = (): void => this.driver.cancelCommand();

  handleScroll(offset: number, maxOffset: number): void {
    if (!this.driver.recordScroll(offset, maxOffset)) return;
    const visibleTop = this.driver.getOffset() + PINNED_HEIGHT;
    this.anchor = null;
    for (const [view, box] of this.boxesByView) {
      if (box && box.top <= visibleTop && box.top >= (this.anchor?.box.top ?? 0))
        this.anchor = { view, box, distance: visibleTop - box.top };
    }
  }

  readonly handleContentSizeChange = (): void => {
    const contentBox = this.scrollView?.getInnerViewRef()?.getBoundingClientRect();
    // A hidden screen has no boxes.
    if (!contentBox?.height) return;
    for (const view of this.boxesByView.keys()) {
      const { top, height } = view.getBoundingClientRect();
      this.boxesByView.set(view, { top: top - contentBox.top, height: Math.round(height) });
    }
    this.restoreAnchor();
  };

  scrollToTop(): void {
    this.anchor = null;
    this.driver.scrollTo(0);
  }

  /** A verse whose lines have changed is shown from its start. */
  private restoreAnchor(): void {
    const { anchor } = this;
    const box = anchor && this.boxesByView.get(anchor.view);
    if (!box) return;
    const distance = box.height === anchor.box.height ? anchor.distance : 0;
    this.driver.scrollTo(box.top + distance - PINNED_HEIGHT);
  }
}
