import { findHyphenOffsets, insertSoftHyphens } from '../hyphenation';

function hyphenateText(text: string): string {
  const offsets = [0, ...findHyphenOffsets(text, 9)];
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1])).join('-');
}

it.each([
  'пре-по-доб-ной',
  'Бо-го-ро́-ди-ца',
  'изо-бра-зи-тель-ны',
  'Пер-во-зван-но-го',
  'дос-то́й-нѣй-шїй',
  'Evan-ghe-lie',
  'pa-triar-hu-lui',
])('splits a long word as %s', (expected) => {
  expect(hyphenateText(expected.replaceAll('-', ''))).toBe(expected);
});

it('leaves shorter words whole, not counting their stress marks', () => {
  expect(hyphenateText('прокиме́н и преподобной')).toBe('прокиме́н и пре-по-доб-ной');
});

describe('insertSoftHyphens', () => {
  it('changes only the words of at least minLetterCount letters', () => {
    expect(insertSoftHyphens('Собор Богородицы', 9)).toBe('Собор Бо\u00adго\u00adро\u00adди\u00adцы');
  });
});
