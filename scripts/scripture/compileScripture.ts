import { getScriptureFileName, serializeChapters } from '../../src/core/scripture/scriptureFile';
import { convertToCivilScript, parseCivilDictionary } from './civilScript';
import { loadSourceFile } from './loadSourceFile';
import type { LoadOptions, SourceFile, SourceRepository } from './loadSourceFile';
import { parseRussianBook, parseSlavonicBook } from './parseSourceBooks';
import type { BookChapters } from './parseSourceBooks';

/** The shape of `sources.json`. */
export interface ScriptureSources {
  repositories: Record<'slavonic' | 'russian' | 'dictionary', SourceRepository>;
  dictionary: SourceFile;
  books: {
    code: string;
    /** The chapters to bundle, such as `1-3,12`; null for all of them. */
    chapters: string | null;
    slavonic: SourceFile;
    russian: SourceFile;
  }[];
}

function isListedChapter(chapterNumber: number, chapterList: string): boolean {
  return chapterList.split(',').some((chapterRange) => {
    const [firstChapter, lastChapter = firstChapter] = chapterRange.split('-');
    return chapterNumber >= Number(firstChapter) && chapterNumber <= Number(lastChapter);
  });
}

function serializeListedChapters(chapters: BookChapters, chapterList: string | null): string {
  const listedChapters = [...chapters].filter(
    ([chapterNumber]) => chapterList === null || isListedChapter(chapterNumber, chapterList),
  );
  return serializeChapters(new Map(listedChapters));
}

/** Returns the text of every asset by file name. Writes nothing. */
export async function compileScripture(
  sources: ScriptureSources,
  options: LoadOptions,
): Promise<Map<string, string>> {
  const { repositories } = sources;
  const dictionary = parseCivilDictionary(
    await loadSourceFile(repositories.dictionary, sources.dictionary, options),
  );

  const fileTextsByName = new Map<string, string>();
  for (const book of sources.books) {
    const [slavonicSource, russianSource] = await Promise.all([
      loadSourceFile(repositories.slavonic, book.slavonic, options),
      loadSourceFile(repositories.russian, book.russian, options),
    ]);
    const slavonicText = serializeListedChapters(parseSlavonicBook(slavonicSource), book.chapters);
    const russianText = serializeListedChapters(parseRussianBook(russianSource), book.chapters);
    fileTextsByName.set(getScriptureFileName('slavonic', book.code), slavonicText);
    fileTextsByName.set(
      getScriptureFileName('civil', book.code),
      convertToCivilScript(slavonicText, dictionary),
    );
    fileTextsByName.set(getScriptureFileName('russian', book.code), russianText);
  }
  return fileTextsByName;
}
