import { getDayLayout } from '../dayLayout';
import { getWindowLayout } from '../windowLayout';

function getLayout(width: number, height: number, textScale = 100) {
  return getDayLayout(getWindowLayout(width, height), textScale);
}

describe('getDayLayout', () => {
  it.each([
    [390, 844, 'single'],
    [590, 1024, 'single'],
    [667, 375, 'single'],
    [673, 841, 'sharedColumn'],
    [820, 1180, 'sharedColumn'],
    [1024, 768, 'sharedColumn'],
    [841, 673, 'sideBySide'],
    [750, 390, 'sideBySide'],
    [1180, 820, 'threePanes'],
    [1366, 1024, 'threePanes'],
  ])('arranges a window of %i x %i as %s', (width, height, expectedArrangement) => {
    expect(getLayout(width, height).arrangement).toBe(expectedArrangement);
  });

  it('narrows the calendar to leave room for margin footnotes', () => {
    expect(getLayout(1180, 820)).toMatchObject({ leftPaneWidth: 321, hasMarginFootnotes: true });
  });

  it('gives the margin to large text in a narrow text pane', () => {
    expect(getLayout(1180, 820, 200)).toMatchObject({ hasMarginFootnotes: false, columnWidth: 595 });
  });

  it.each([
    [673, false],
    [744, true],
  ])('in a portrait window %i dp wide, hasMonthGrid is %s', (width, expected) => {
    expect(getLayout(width, 1000).hasMonthGrid).toBe(expected);
  });

  it.each([
    [100, true],
    [200, false],
  ])('at %i%% text in a narrow calendar pane, hasFeastList is %s', (textScale, expected) => {
    expect(getLayout(1180, 820, textScale).hasFeastList).toBe(expected);
  });

  it('centres a column of limited width, together with its margin', () => {
    expect(getLayout(1600, 1000)).toMatchObject({ textPaneWidth: 996, columnWidth: 670, columnLeft: 63 });
  });

  it('widens the column with the text size', () => {
    expect(getLayout(1600, 1000, 200)).toMatchObject({ columnWidth: 796, columnLeft: 0 });
  });

  it.each([390, 841, 1366])(
    'gives the text at least 310 dp at every width, in a window %i dp high',
    (height) => {
      const columnWidths = Array.from(
        { length: 1600 },
        (_, index) => getLayout(320 + index, height).columnWidth,
      );
      expect(Math.min(...columnWidths)).toBeGreaterThanOrEqual(310);
    },
  );
});
