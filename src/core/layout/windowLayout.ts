export const NAVIGATION_RAIL_WIDTH = 88;

const MIN_RAIL_WINDOW_WIDTH = 600;
const MIN_LIST_DETAIL_CONTENT_WIDTH = 700;
const MIN_PANE_WIDTH = 320;

export interface WindowLayout {
  width: number;
  height: number;
  /** A navigation rail at the side replaces the bottom tabs. */
  hasRail: boolean;
  /** The width that is left for a tab's content. */
  contentWidth: number;
  /** A list and its detail fit side by side. */
  hasDetailPane: boolean;
  /** The width of the narrowest pane that a list or a text can be in. */
  minPaneWidth: number;
}

/** Takes the size of the window, not of the screen, so a narrow split view gets the phone layout. */
export function getWindowLayout(width: number, height: number): WindowLayout {
  const hasRail = width >= MIN_RAIL_WINDOW_WIDTH;
  const contentWidth = hasRail ? width - NAVIGATION_RAIL_WIDTH : width;
  return {
    width,
    height,
    hasRail,
    contentWidth,
    hasDetailPane: contentWidth >= MIN_LIST_DETAIL_CONTENT_WIDTH,
    minPaneWidth: hasRail ? MIN_PANE_WIDTH : width,
  };
}
