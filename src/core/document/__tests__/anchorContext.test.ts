import type { Section } from '../../day/dayEntry';
import { getAnchorContext, relocateAnchor } from '../anchorContext';

/** Paragraph 0 is the section's heading. */
function createText(...paragraphs: string[]) {
  const section: Section = {
    kinds: ['vespers'],
    servedOn: 'eve',
    html: paragraphs.map((html) => `<p>${html}</p>`).join(''),
  };
  return { preambleHtml: null, sections: [section] };
}

describe('relocateAnchor', () => {
  it.each([
    ['a paragraph is inserted before it', ['A', 'B', 'C'], ['A', 'B', 'new', 'C'], 4],
    ['a paragraph is removed before it', ['A', 'B', 'C'], ['B', 'C'], 2],
    ['a paragraph is inserted after it', ['A', 'B', 'C'], ['A', 'B', 'C', 'new'], 3],
    ['it is itself corrected', ['A', 'B', 'C'], ['new', 'A', 'B', 'corrected'], 4],
    ['all paragraphs are equal and unchanged', ['A', 'A', 'A', 'A'], ['A', 'A', 'A', 'A'], 3],
    ['its text occurs twice', ['A', 'B', 'A'], ['new', 'A', 'B', 'A'], 4],
    [
      'its footnote is renumbered',
      ['A', 'B', 'C<a data-footnote="1">1</a>'],
      ['A', 'B', 'new', 'C<a data-footnote="2">2</a>'],
      4,
    ],
  ])('follows paragraph 3 when %s', (_change, previous, corrected, expectedIndex) => {
    const anchor = { paragraphIndex: 3, characterOffset: 40 };
    const context = getAnchorContext(anchor, createText(...previous));
    expect(relocateAnchor(anchor, context, createText(...corrected))).toEqual({
      paragraphIndex: expectedIndex,
      characterOffset: 40,
    });
  });
});
