import fc from 'fast-check';

import { searchSaints } from '../searchSaints';

function searchIds(query: string): string[] {
  return searchSaints(query).persons.map(({ id }) => id);
}

function searchNames(query: string): string[] {
  return [...new Set(searchSaints(query).persons.map(({ name }) => name))];
}

describe('searchSaints', () => {
  it.each([
    ['an unfinished last word', 'сергий радонеж'],
    ['upper case', 'СЕРГИЙ РАДОНЕЖСКИЙ'],
    ['stress marks', 'Се́ргий Ра́донежский'],
    ['a decomposed й', 'Сергий Радонежский'.normalize('NFD')],
    ['stray spaces and punctuation', '  Сергий,\u00a0 Радонежский. '],
    ['words in any order', 'радонежский сергий'],
    ['an abbreviated rank', 'прп. Сергий Радонежский'],
    ['a rank in full', 'преподобный Сергий Радонежский'],
    ['the genitive', 'святого Сергия Радонежского'],
    ['the genitive of the civil form', 'Сергея Радонежского'],
    ['the dative', 'преподобному Сергию Радонежскому'],
    ['a misspelt ending', 'Сергий Радонешский'],
    ['an English transliteration', 'Sergey Radonezhsky'],
    ['a Romanian spelling', 'Serghie'],
    ['the Latin keyboard layout', 'Cthubq Hfljyt;crbq'],
    ['a Latin letter in a Cyrillic word', 'Cергий Радонежский'],
  ])('accepts %s', (_description, query) => {
    expect(searchIds(query)[0]).toBe('sergiy-radonezhskiy');
  });

  it.each([
    ['Петр и Феврония', ['Петр', 'Феврония']],
    ['свв. Петра и Февронии Муромских', ['Петр', 'Феврония']],
    ['мчч. Флора и Лавра', ['Флор', 'Лавр']],
    ['Вера, Надежда, Любовь', ['Вера', 'Надежда', 'Любовь']],
  ])('finds only the saints commemorated together for «%s»', (query, expectedNames) => {
    expect(searchSaints(query).persons.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('searches an abbreviated rank that stands alone', () => {
    expect(searchIds('прп.')).toContain('sergiy-radonezhskiy');
  });

  it('reads ё as е', () => {
    expect(searchIds('Пётр Могила')).toEqual(['petr-mogila']);
  });

  it.each([
    ['Иван', 'Иоанн'],
    ['Егор', 'Георгий'],
    ['Юрий', 'Георгий'],
    ['Полина', 'Аполлинария'],
    ['Светлана', 'Фотина'],
    ['Оксана', 'Ксения'],
    ['Маша', 'Мария'],
  ])('reports that it searched %s as %s', (form, churchName) => {
    expect(searchSaints(form).substitutions).toContainEqual({ form, churchName });
    expect(searchNames(form)).toContain(churchName);
  });

  it('finds a civil form before it is complete', () => {
    expect(searchNames('Полин')).toEqual(['Аполлинария']);
  });

  it('reports no substitution for a church name', () => {
    expect(searchSaints('Иоанн').substitutions).toEqual([]);
  });

  it('reports only the church names that occur in the result', () => {
    expect(searchSaints('Саша Невский').substitutions).toEqual([{ form: 'Саша', churchName: 'Александр' }]);
  });

  it.each(['Марина', 'Фотина', 'Мариан'])('finds no %s for «Мария»', (name) => {
    expect(searchNames('Мария')).not.toContain(name);
  });

  it('matches no word by its middle', () => {
    expect(searchIds('маряныня')).toEqual([]);
  });

  it('lists an exact name before a longer one of higher rank', () => {
    expect(searchNames('Марин')).toEqual(['Марин', 'Марина']);
  });

  it('lists own names before baptismal ones of higher rank', () => {
    expect(searchNames('Роман').slice(0, 2)).toEqual(['Роман', 'Борис']);
  });

  it.each([
    ['Николай', 'nikolay-chudotvorets'],
    ['Иоанн', 'ioann-predtecha'],
    ['Татиана', 'tatiana-rimskaya'],
  ])('lists the highest rank first for %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('does not read a woman’s name as the genitive of a man’s', () => {
    expect(searchNames('Евгения')).toEqual(['Евгения']);
  });

  it('finds a bishop by his see', () => {
    expect(searchIds('Лука Крымский')).toEqual(['luka-voyno-yasenetskiy']);
  });

  it.each(['', '   ', '(*[', 'Эдуард'])('finds nobody for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns each person once for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'аиоыяйгнвм .(\\*😀') });
    fc.assert(
      fc.property(textArbitrary, (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1 },
    );
  });
});
