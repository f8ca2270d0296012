import { createDayFixture, createSectionFixtures } from '../../../../../../test/fixtures/createDayFixture';
import type { OrderedDay } from '../../../../../core/day/orders';
import { getReadingPositionKey, readingPositionSchema } from '../../../../../core/day/readingPosition';
import type { ReadingPosition } from '../../../../../core/day/readingPosition';
import { createLayoutFixture } from '../../../../../core/document/__tests__/createLayoutFixture';
import type { DocumentLayout } from '../../../../../core/document/documentLayout';
import { PositionTracker } from '../PositionTracker';

const DAY: OrderedDay = { ...createDayFixture(), orderId: 'A' };
const OTHER_DAY: OrderedDay = { ...DAY, date: '2026-11-23' };
const POSITION_KEY = 'ru/2026-11-22/instructions';
const DOCUMENT_TOP = 500;
const MAX_OFFSET = 10_000;
/** The second line of paragraph 4, which is in Matins. */
const MATINS_OFFSET = 930;
const MATINS_ANCHOR = { paragraphIndex: 4, characterOffset: 40 };

/** Four sections of a heading and two paragraphs, each of 120 characters. With 3 lines they are 100 dp apart. */
function createLayout(lineCount = 3): DocumentLayout {
  const layout = createLayoutFixture(Array<number>(12).fill(lineCount), 120 / lineCount);
  const sections = layout.paragraphs.flatMap(({ top }, index) =>
    index % 3 === 0 ? [{ top, paragraphIndex: index }] : [],
  );
  return { ...layout, sections };
}

let tracker: PositionTracker;
let positions: Map<string, ReadingPosition>;
let scrollOffset: number;

function savePosition(changes: Partial<ReadingPosition>): void {
  const position = readingPositionSchema.parse({ lecternPage: 0, updatedAt: '', ...changes });
  positions.set(getReadingPositionKey(position), position);
}

function scrollAsUser(offset: number): void {
  scrollOffset = offset;
  tracker.handleDragStart();
  tracker.handleScroll(offset, MAX_OFFSET);
}

function showDay(day: OrderedDay): void {
  tracker.setDay(day);
  tracker.setLayout(createLayout());
}

beforeEach(() => {
  jest.useFakeTimers();
  positions = new Map();
  tracker = new PositionTracker(DAY, {
    readPosition: (positionId) => positions.get(getReadingPositionKey(positionId)) ?? null,
    savePosition,
    onViewportChange: jest.fn(),
    onUserMove: jest.fn(),
  });
  tracker.attachScrollView({ scrollTo: ({ y }) => (scrollOffset = y) });
  tracker.setFocused(true);
  tracker.setDocumentTop(DOCUMENT_TOP);
  showDay(DAY);
  scrollAsUser(MATINS_OFFSET);
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('saving', () => {
  it('saves the anchor, the service and the order 500 ms after a scroll', () => {
    jest.advanceTimersByTime(500);
    expect(positions.get(POSITION_KEY)).toMatchObject({
      anchor: MATINS_ANCHOR,
      section: 'matins',
      orderId: 'A',
      scrollOffset: 930,
    });
  });

  it('saves nothing while the scrolling continues', () => {
    jest.advanceTimersByTime(499);
    scrollAsUser(1000);
    jest.advanceTimersByTime(499);
    expect(positions.size).toBe(0);
  });

  it.each([
    ['blur', () => tracker.setFocused(false)],
    ['a change of date', () => showDay(OTHER_DAY)],
    ['a change of order', () => showDay({ ...DAY, orderId: 'B' })],
  ])('saves at once on %s', (_event, triggerEvent) => {
    triggerEvent();
    expect(positions.get(POSITION_KEY)).toMatchObject({ anchor: MATINS_ANCHOR, orderId: 'A' });
  });

  it('saves no anchor above the text', () => {
    scrollAsUser(200);
    tracker.flush();
    expect(positions.get(POSITION_KEY)).toMatchObject({ anchor: null, scrollOffset: 200 });
  });

  it('saves the heading of a section after a jump to it', () => {
    tracker.jumpToPart(2);
    tracker.flush();
    expect(positions.get(POSITION_KEY)?.anchor).toEqual({ paragraphIndex: 6, characterOffset: 0 });
  });

  it("does not save the previous day's momentum under the new date", () => {
    showDay(OTHER_DAY);
    tracker.handleScroll(1000, MAX_OFFSET);
    jest.runAllTimers();
    expect([...positions.keys()]).toEqual([POSITION_KEY]);
  });
});

describe('restoring', () => {
  it('follows the anchor through a reflow', () => {
    tracker.setLayout(createLayout(6));
    expect(scrollOffset).toBe(1320);
  });

  it('returns to the same line after a reflow in which the anchor is inside a line', () => {
    for (const lineCount of [2, 5, 1, 3]) {
      tracker.setLayout(createLayout(lineCount));
      tracker.handleScroll(scrollOffset, MAX_OFFSET);
    }
    expect(scrollOffset).toBe(MATINS_OFFSET);
  });

  it('holds the text still when the essentials grow', () => {
    tracker.setDocumentTop(DOCUMENT_TOP + 37);
    expect(scrollOffset).toBe(967);
  });

  it('opens a day that has no position at the top', () => {
    showDay(OTHER_DAY);
    expect(scrollOffset).toBe(0);
  });

  it('reopens a day just above its line, also if it has to be loaded first', () => {
    showDay(OTHER_DAY);
    showDay({ ...DAY, sections: [], version: 0 });
    showDay(DAY);
    expect(scrollOffset).toBe(920);
  });

  it('opens another order at the same service', () => {
    showDay({ ...DAY, orderId: 'B', sections: createSectionFixtures().reverse() });
    expect(scrollOffset).toBe(1090);
  });

  it('opens the published day at the service that was being read in the provisional order', () => {
    showDay({ ...OTHER_DAY, version: 0 });
    scrollAsUser(MATINS_OFFSET);
    showDay(OTHER_DAY);
    expect(scrollOffset).toBe(790);
  });

  it('follows the paragraph into a corrected version', () => {
    showDay({ ...DAY, version: 2, preambleHtml: '<p>Добавленный абзац.</p>' });
    expect(scrollOffset).toBe(1030);
  });

  it('follows the paragraph into a version that was corrected while another day was displayed', () => {
    showDay(OTHER_DAY);
    showDay({ ...DAY, version: 2, preambleHtml: '<p>Добавленный абзац.</p>' });
    expect(scrollOffset).toBe(1020);
  });

  it('toggles between the top and the position', () => {
    tracker.toggleTop();
    expect(scrollOffset).toBe(0);
    tracker.handleScroll(0, MAX_OFFSET);
    tracker.toggleTop();
    expect(scrollOffset).toBe(MATINS_OFFSET);
  });

  it('does not move on returning from another tab', () => {
    tracker.setFocused(false);
    tracker.handleScroll(0, MAX_OFFSET);
    tracker.setFocused(true);
    expect(scrollOffset).toBe(MATINS_OFFSET);
  });

  it('moves to the position that the lectern saved', () => {
    tracker.setFocused(false);
    savePosition({
      ...positions.get(POSITION_KEY),
      anchor: { paragraphIndex: 10, characterOffset: 0 },
      anchorContext: [],
    });
    tracker.setFocused(true);
    expect(scrollOffset).toBe(1490);
  });

  it('prefers a requested target to the stored position', () => {
    showDay(OTHER_DAY);
    tracker.requestTarget(DAY.date, { kind: 'section', sectionIndex: 3 });
    showDay(DAY);
    expect(scrollOffset).toBe(1390);
  });
});
