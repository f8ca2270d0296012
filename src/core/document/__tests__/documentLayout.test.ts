import { getAnchorAtOffset, getAnchorOffset, getSectionIndex } from '../documentLayout';
import { createLayoutFixture } from './createLayoutFixture';

const layout = createLayoutFixture([2, 4, 1]);

describe('getAnchorAtOffset', () => {
  it.each([
    ['above the text', -500, 0, 0],
    ['at the top of a line', 100, 1, 40],
    ['inside a line', 110, 1, 80],
    ['between two paragraphs', 65, 1, 0],
    ['that was rounded up to a device pixel', 100.4, 1, 40],
    ['below the text', 5000, 2, 0],
  ])('finds the first whole line for an offset %s', (_, offset, paragraphIndex, characterOffset) => {
    expect(getAnchorAtOffset(layout, offset)).toEqual({ paragraphIndex, characterOffset });
  });

  it('returns the start of an empty document', () => {
    expect(getAnchorAtOffset(createLayoutFixture([]), 10)).toEqual({ paragraphIndex: 0, characterOffset: 0 });
  });
});

describe('getAnchorOffset', () => {
  it('returns the top of the line that contains the character', () => {
    expect(getAnchorOffset(layout, { paragraphIndex: 1, characterOffset: 95 })).toBe(130);
  });

  it('follows the character when the lines get longer', () => {
    const wideLayout = createLayoutFixture([1, 2, 1], 80);
    expect(getAnchorOffset(wideLayout, { paragraphIndex: 1, characterOffset: 95 })).toBe(70);
  });

  it('returns the last paragraph when a correction has shortened the text', () => {
    expect(getAnchorOffset(layout, { paragraphIndex: 9, characterOffset: 0 })).toBe(200);
  });

  it.each([0, 30, 70, 100, 160, 200])('is the inverse of getAnchorAtOffset at the line top %d', (offset) => {
    expect(getAnchorOffset(layout, getAnchorAtOffset(layout, offset))).toBe(offset);
  });
});

describe('getSectionIndex', () => {
  const sections = [
    { top: 70, paragraphIndex: 1 },
    { top: 200, paragraphIndex: 2 },
  ];

  it.each([
    [0, -1],
    [1, 0],
    [2, 1],
  ])('maps paragraph %d to section %d', (paragraphIndex, expectedIndex) => {
    expect(getSectionIndex({ ...layout, sections }, { paragraphIndex, characterOffset: 5 })).toBe(
      expectedIndex,
    );
  });
});
