import { applyOrder } from '../../day/orders';
import { DEDICATIONS } from '../../settings/settings';
import { generateDay } from '../../typikon/generateDay';
import { classifyParagraph } from '../dedicationEmphasis';

/** For a church of the Lord, of the Theotokos and of a saint. */
function classifyInEachChurch(text: string): string {
  return DEDICATIONS.map((dedication) => classifyParagraph(text, dedication)).join(' ');
}

it.each([
  ['В храме Господском – тропарь.', 'emphasised muted muted'],
  ['В храме Богородицы – тропарь святого.', 'muted emphasised muted'],
  ['В храме святого – тропарь Богородицы.', 'muted muted emphasised'],
  ['В храме Господском и Богородицы: канон.', 'emphasised emphasised muted'],
  ['В храме Господском или Богородицы – канон.', 'emphasised emphasised muted'],
  ['В храме Господском, Богородицы и святого – канон.', 'emphasised emphasised emphasised'],
  ['În biserica cu hramul Mântuitorului: troparul.', 'emphasised muted muted'],
  ['În biserica cu hramul Maicii Domnului sau al unui sfânt: troparul.', 'muted emphasised emphasised'],
])('reads the dedications of «%s»', (text, expected) => {
  expect(classifyInEachChurch(text)).toBe(expected);
});

it.each([
  ['a list letter', 'В. В храме святого:'],
  ['the label of a note', 'Примечание. В храме святого в субботу иначе.'],
  ['a footnote number', 'В храме12 святого3 – тропарь.'],
  ['a stress mark and a no-break space', 'В\u00a0храме свято́го – тропарь.'],
  ['no dash', 'В храме святого тропарь Богородицы.'],
  ['a condition', 'В храме святого (если полиелей) – тропарь.'],
])('recognises a branch with %s', (_, text) => {
  expect(classifyInEachChurch(text)).toBe('muted muted emphasised');
});

it.each([
  ['В храме Воскресения Христова – канон.', 'normal normal normal'],
  ['В храме святого Василия – бдение.', 'normal normal normal'],
  ['В храме Похвалы Богородицы поется полиелей.', 'normal normal normal'],
  ['В храме Господском, Богородицы, Архангелов или Предтечи – тропарь.', 'emphasised emphasised normal'],
])('never mutes the unrecognised dedication of «%s»', (text, expected) => {
  expect(classifyInEachChurch(text)).toBe(expected);
});

it("does not mute a paragraph that goes on to the user's church", () => {
  expect(classifyParagraph('В храме Господском – тропарь; в храме святого – кондак.', 'saint')).toBe(
    'normal',
  );
});

it.each(['На литии стихира храма.', 'По входе – тропари; в храме святого – и кондак.'])(
  'leaves the general instruction «%s» as it is',
  (text) => {
    expect(classifyInEachChurch(text)).toBe('normal normal normal');
  },
);

it.each(['ru', 'ro'] as const)(
  'finds a branch for each dedication in a generated day of edition %s',
  (edition) => {
    const day = generateDay(edition, '2026-11-10');
    const paragraphs = (day ? applyOrder(day, null).sections : []).flatMap(({ html }) =>
      html.split('</p>').map((paragraph) => paragraph.replace(/<[^>]*>/g, '')),
    );
    const emphasisedDedications = DEDICATIONS.filter((dedication) =>
      paragraphs.some((text) => classifyParagraph(text, dedication) === 'emphasised'),
    );
    expect(emphasisedDedications).toEqual(['lord', 'theotokos', 'saint']);
  },
);
