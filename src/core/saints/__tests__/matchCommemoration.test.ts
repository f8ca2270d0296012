import { matchCommemoration } from '../matchCommemoration';

const CANDIDATES = [
  { id: 'feast', title: 'Успение Пресвятой Владычицы нашей Богородицы и Приснодевы Марии' },
  { id: 'martyr', title: 'Мученика Вонифатия Тарсийского' },
  { id: 'hierarch', title: 'Святителя Вонифатия Милостивого, епископа Ферентийского' },
  { id: 'priests', title: 'Священномучеников Петра Орлова и Иоанна Белова, пресвитеров' },
  { id: 'icon', title: 'Тверской иконы Божией Матери «Умиление»' },
  { id: 'synaxis', title: 'Собор Тверских святых' },
];

describe('matchCommemoration', () => {
  it.each([
    ['a name without its epithet', 'Мч. Вонифа́тия (290)', 'martyr'],
    ['an epithet with another suffix', 'Мч. Вонифатия Тарсского', 'martyr'],
    ['a namesake by rank', 'Свт. Вонифатия', 'hierarch'],
    ['a group without surnames', 'сщмчч. Петра и Иоанна пресвитеров (1937)', 'priests'],
    ['one member of a group', 'Сщмч. Иоанна Белова', 'priests'],
    ['an icon by its name', 'Иконы Божией Матери, именуемой «Умиление»', 'icon'],
    ['a synaxis, not the icon of the same city', 'Собор святых Тверской митрополии', 'synaxis'],
    [
      'a title with a footnote',
      'Мч. Вонифатия (Память внесена по решению Синода (см. Петра Орлова).)',
      'martyr',
    ],
  ])('matches %s', (_description, text, expectedId) => {
    expect(matchCommemoration(text, CANDIDATES)?.id).toBe(expectedId);
  });

  it.each([
    ['a namesake with another surname', 'Сщмч. Петра Соколова пресвитера'],
    ['a namesake of another rank', 'Ап. Петра'],
    ['the afterfeast of a feast', 'Попразднство Успения Пресвятой Богородицы'],
    ['a service note', 'Служба мч. Вонифатия Тарсийского переносится на другой день'],
    ['blank text', ''],
  ])('returns null for %s', (_description, text) => {
    expect(matchCommemoration(text, CANDIDATES)).toBeNull();
  });
});
