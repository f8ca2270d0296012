import type { DocumentLayout } from '../documentLayout';
import { findPageIndex, paginateLayout } from '../pagination';
import { createLayoutFixture } from './createLayoutFixture';

function listPageStarts(layout: DocumentLayout, pageHeight: number): string[] {
  return paginateLayout(layout, pageHeight).map(
    ({ start }) => `${start.paragraphIndex}:${start.characterOffset}`,
  );
}

function createSplitWordLayout(midWordLineStarts: number[]): DocumentLayout {
  const layout = createLayoutFixture([5]);
  return {
    ...layout,
    paragraphs: layout.paragraphs.map((paragraph) => ({ ...paragraph, midWordLineStarts })),
  };
}

describe('paginateLayout', () => {
  it('moves a line that fits only in part to the next page', () => {
    expect(listPageStarts(createLayoutFixture([7]), 119)).toEqual(['0:0', '0:120', '0:240']);
  });

  it('counts the space between paragraphs', () => {
    expect(listPageStarts(createLayoutFixture([2, 2]), 120)).toEqual(['0:0', '1:40']);
  });

  it('ends each page where the next one starts', () => {
    expect(paginateLayout(createLayoutFixture([3]), 60).map(({ end }) => end)).toEqual([
      { paragraphIndex: 0, characterOffset: 80 },
      null,
    ]);
  });

  it('starts a page at each section', () => {
    const layout = { ...createLayoutFixture([1, 1, 1]), sections: [{ top: 40, paragraphIndex: 1 }] };
    expect(listPageStarts(layout, 1000)).toEqual(['0:0', '1:0']);
  });

  it('keeps both halves of a hyphenated word on one page', () => {
    expect(listPageStarts(createSplitWordLayout([120]), 90)).toEqual(['0:0', '0:80']);
  });

  it('splits a word that is taller than the page', () => {
    expect(listPageStarts(createSplitWordLayout([40, 80, 120, 160]), 90)).toEqual(['0:0', '0:120']);
  });

  it('gives each line a page when the page is lower than a line', () => {
    expect(listPageStarts(createLayoutFixture([2]), 5)).toEqual(['0:0', '0:40']);
  });
});

describe('findPageIndex', () => {
  const pages = paginateLayout(createLayoutFixture([7]), 90);

  it.each([
    [0, 119, 0],
    [0, 120, 1],
    [9, 0, 2],
  ])('finds paragraph %d, character %d on page %d', (paragraphIndex, characterOffset, expectedIndex) => {
    expect(findPageIndex(pages, { paragraphIndex, characterOffset })).toBe(expectedIndex);
  });
});
