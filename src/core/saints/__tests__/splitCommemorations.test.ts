import { splitCommemorations } from '../splitCommemorations';

describe('splitCommemorations', () => {
  it.each([
    ['a full stop', 'Мч. Ора (290). Прп. Ни́ла (IV).', ['Мч. Ора (290)', 'Прп. Ни́ла (IV)']],
    ['a semicolon', 'Сщмч. Петра (1918); мц. Анны (1937).', ['Сщмч. Петра (1918)', 'мц. Анны (1937)']],
    ['an abbreviation before a rank', 'Прп. Нила исп. Мч. Ора.', ['Прп. Нила исп.', 'Мч. Ора']],
    ['a full stop without a space', 'Мч. Ора.Прп. Нила', ['Мч. Ора', 'Прп. Нила']],
  ])('splits at %s', (_description, text, expectedItems) => {
    expect(splitCommemorations(text)).toEqual(expectedItems);
  });

  it.each([
    ['abbreviations', 'Свт. Нила, архиеп. Тверского, и блгв. вел. кн. Олега'],
    ['consecutive abbreviated ranks', 'Мц. блгв. кн. Анны и св. прав. Иоанна'],
    ['a plural abbreviation', 'Блжж. Иоанна и Стефана'],
    ['parentheses', 'Прор. Ора (V в. до Р. Х.; Память перенесена. См. ниже)'],
    ['a list under one heading', 'Икон Божией Матери: Тверской (1500); Орловской (1600)'],
  ])('does not split inside %s', (_description, text) => {
    expect(splitCommemorations(text)).toEqual([text]);
  });

  it('returns no item for blank text', () => {
    expect(splitCommemorations(' . ')).toEqual([]);
  });
});
