import { convertToCivilScript, parseCivilDictionary } from '../civilScript';

const DICTIONARY = parseCivilDictionary(
  ['бг҃ъ\tбог', 'бо́гъ\tбог', 'гл҃а\tглаго́ла', 'ѹ҆́бѡ\tоу́бо', 'сотвори\u0300\tсотвори́'].join('\n'),
);

describe('convertToCivilScript', () => {
  it.each([
    ['expands an abbreviation', 'гл҃а,', 'глаго́ла,'],
    ['keeps a capital', 'Гл҃а', 'Глаго́ла'],
    ['capitalizes a divine name only under a titlo', 'бг҃ъ бо́гъ', 'Бог бог'],
    ['matches every encoding of the uk digraph', 'ᲂу҆́бѡ Оу҆́бѡ', 'у́бо У́бо'],
    ['matches a precomposed grave accent', 'сотвор\u045d', 'сотвори́'],
    ['writes the Slavonic question mark as a civil one', 'гл҃а;', 'глаго́ла?'],
    [
      'transliterates words that the dictionary lacks',
      'свѧще́нникѡмъ є҆пі́скопы па́ѵловъ сі́й',
      'свяще́нником епи́скопы па́влов си́й',
    ],
  ])('%s', (_, slavonicText, expectedText) => {
    expect(convertToCivilScript(slavonicText, DICTIONARY)).toBe(expectedText);
  });
});
