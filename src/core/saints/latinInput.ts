import { normalizeSpelling } from './normalizeText';

/** Pairs the space-separated items of `latin` and `cyrillic`. An earlier item takes precedence. */
function createConverter(latin: string, cyrillic: string): (text: string) => string {
  const replacements = cyrillic.split(' ');
  return (text) =>
    latin
      .split(' ')
      .reduce((result, item, index) => result.replaceAll(item, replacements[index] ?? ''), text);
}

const replaceHomoglyphs = createConverter('a b c e h k m o p t x y', 'а в с е н к м о р т х у');

const convertKeyboardLayout = createConverter(
  "q w e r t y u i o p [ { ] a s d f g h j k l ; : ' z x c v b n m , < . > `",
  'й ц у к е н г ш щ з х х ъ ф ы в а п р о л д ж ж э я ч с м и т ь б б ю ю е',
);

const transliterateLetters = createConverter(
  'ch gh kh ph sh th ts zh ya ye yo yu ă â î ș ț a b c d e f g h i j k l m n o p r s t u v x y z',
  'ч г х ф ш ф ц ж я е е ю а а и ш ц а б к д е ф г х и и к л м н о п р с т у в кс и з',
);

/** English and Romanian spellings: "Sergey", "Maria", "Gheorghe". */
function transliterate(text: string): string {
  return transliterateLetters(
    text
      .replace(/([aei])[iy]\b/g, '$1й')
      .replace(/y\b/g, 'ий')
      .replace(/ia\b/g, 'ия'),
  );
}

/** The normalized lower-case Cyrillic texts that `text` can stand for, the most likely first. */
export function listCyrillicSpellings(text: string): string[] {
  const spelling = normalizeSpelling(text).toLowerCase();
  if (!/[a-z]/.test(spelling)) return [spelling];
  if (/[а-я]/.test(spelling)) return [replaceHomoglyphs(spelling)];
  return [transliterate(spelling), convertKeyboardLayout(spelling)];
}
