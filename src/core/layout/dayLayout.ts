import { getMaxColumnWidth, MARGIN_COLUMN_WIDTH } from '../document/documentMetrics';
import { SPACE } from '../theme/metrics';
import { getInterfaceScale, TEXT_STYLES } from '../theme/typography';
import type { WindowLayout } from './windowLayout';

export const CONTENTS_PANE_WIDTH = 176;
/** `grid` holds seven touch targets, two gutters and the pane's border. */
const CALENDAR_PANE_WIDTH = { min: 272, grid: 321, max: 340 };
const MIN_CALENDAR_GUTTER = 6;
const MAX_ESSENTIALS_PANE_WIDTH = 360;
const MIN_TEXT_PANE_WIDTH = 310;
/** From this width the text pane has a header of one row and room for margin footnotes. */
const WIDE_TEXT_PANE_WIDTH = 595;
/** At 100% text. Larger text takes the margin's width once its column would be narrower. */
const MIN_WIDTH_BESIDE_MARGIN = 350;

/**
 * - `single`: essentials above the text
 * - `sideBySide`: essentials | text
 * - `sharedColumn`: calendar above contents | essentials above the text
 * - `threePanes`: calendar | essentials above the text | contents
 */
type Arrangement = 'single' | 'sideBySide' | 'sharedColumn' | 'threePanes';

/** Widths are in dp. */
export interface DayLayout {
  arrangement: Arrangement;
  leftPaneWidth: number;
  calendarGutter: number;
  /** False when the calendar is one scrolling row of days. */
  hasMonthGrid: boolean;
  /** The month's feasts follow the calendar. */
  hasFeastList: boolean;
  /** A contents list replaces the section chips. */
  hasContents: boolean;
  textPaneWidth: number;
  isTextPaneWide: boolean;
  hasMarginFootnotes: boolean;
  /** The text column with its gutters, without the margin. */
  columnWidth: number;
  /** The text column together with the margin. The essentials above the text span both. */
  bodyWidth: number;
  /** The distance from the text pane's left edge to the text column. */
  columnLeft: number;
}

function chooseArrangement({ width, height, contentWidth }: WindowLayout): Arrangement {
  const widthBesideGrid = contentWidth - CALENDAR_PANE_WIDTH.grid;
  if (widthBesideGrid >= WIDE_TEXT_PANE_WIDTH + CONTENTS_PANE_WIDTH) return 'threePanes';
  if (widthBesideGrid >= WIDE_TEXT_PANE_WIDTH) return 'sharedColumn';
  if (width > height) return contentWidth >= 2 * MIN_TEXT_PANE_WIDTH ? 'sideBySide' : 'single';
  return contentWidth - CALENDAR_PANE_WIDTH.min >= MIN_TEXT_PANE_WIDTH ? 'sharedColumn' : 'single';
}

/** The calendar yields its width to margin footnotes, and to a text column that would be too narrow. */
function getLeftPaneWidth(arrangement: Arrangement, availableWidth: number): number {
  if (arrangement === 'single') return 0;
  if (arrangement === 'sideBySide') return Math.min(MAX_ESSENTIALS_PANE_WIDTH, availableWidth / 2);
  const { min, grid, max } = CALENDAR_PANE_WIDTH;
  if (availableWidth - grid >= WIDE_TEXT_PANE_WIDTH)
    return Math.min(max, availableWidth - WIDE_TEXT_PANE_WIDTH);
  return availableWidth - grid >= MIN_TEXT_PANE_WIDTH ? grid : min;
}

export function getDayLayout(windowLayout: WindowLayout, textScale: number): DayLayout {
  const arrangement = windowLayout.hasRail ? chooseArrangement(windowLayout) : 'single';
  const availableWidth = windowLayout.contentWidth - (arrangement === 'threePanes' ? CONTENTS_PANE_WIDTH : 0);
  const leftPaneWidth = getLeftPaneWidth(arrangement, availableWidth);
  const textPaneWidth = availableWidth - leftPaneWidth;
  const isTextPaneWide = textPaneWidth >= WIDE_TEXT_PANE_WIDTH;
  const hasMarginFootnotes =
    isTextPaneWide &&
    textPaneWidth - MARGIN_COLUMN_WIDTH >= MIN_WIDTH_BESIDE_MARGIN * getInterfaceScale(textScale);
  const marginWidth = hasMarginFootnotes ? MARGIN_COLUMN_WIDTH : 0;
  const widthBesideMargin = textPaneWidth - marginWidth;
  const columnWidth = Math.min(
    widthBesideMargin,
    getMaxColumnWidth((TEXT_STYLES.reading.fontSize * textScale) / 100),
  );
  return {
    arrangement,
    leftPaneWidth,
    calendarGutter: leftPaneWidth < CALENDAR_PANE_WIDTH.max ? MIN_CALENDAR_GUTTER : SPACE.md,
    hasMonthGrid: leftPaneWidth >= CALENDAR_PANE_WIDTH.grid,
    hasFeastList:
      arrangement === 'threePanes' && leftPaneWidth >= CALENDAR_PANE_WIDTH.min * getInterfaceScale(textScale),
    hasContents: arrangement === 'sharedColumn' || arrangement === 'threePanes',
    textPaneWidth,
    isTextPaneWide,
    hasMarginFootnotes,
    columnWidth,
    bodyWidth: columnWidth + marginWidth,
    columnLeft: (widthBesideMargin - columnWidth) / 2,
  };
}
