import { stackMarginNotes } from '../marginNotes';

const LINE_HEIGHT = 20;

function stackLongNotes(markerTops: number[]) {
  return stackMarginNotes(
    markerTops.map((markerTop) => ({ markerTop, lineCount: 30 })),
    LINE_HEIGHT,
  );
}

it('positions a note beside its marker', () => {
  expect(stackLongNotes([100, 700]).map(({ top }) => top)).toEqual([100, 700]);
});

it('shows a short note in full', () => {
  expect(stackMarginNotes([{ markerTop: 0, lineCount: 3 }], LINE_HEIGHT)[0]?.lineCount).toBe(3);
});

it('clamps a long note to eight lines', () => {
  expect(stackLongNotes([0])[0]?.lineCount).toBe(8);
});

it('shortens a note so that the next one stays beside its marker', () => {
  expect(stackLongNotes([0, 95])).toMatchObject([{ lineCount: 4 }, { top: 95 }]);
});

it('stacks the notes of markers on one line without overlap', () => {
  expect(stackLongNotes([100, 100, 100]).map(({ top }) => top)).toEqual([100, 150, 200]);
});
