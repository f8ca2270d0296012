import type { VerseRange } from '../../core/day/dayEntry';
import type { AssetReader } from '../../core/dependencies/assetReader';
import { resolvePassage } from '../../core/scripture/passage';
import type { BookTexts, Passage } from '../../core/scripture/passage';
import { getScriptureFileName } from '../../core/scripture/scriptureFile';
import type { Settings } from '../../core/settings/settings';

type SlavonicScript = Settings['slavonicScript'];

export interface ScriptureRepository {
  /** Reads only the books that `verseRanges` names. Rejects when a bundled file cannot be read. */
  loadPassage: (verseRanges: readonly VerseRange[], slavonicScript: SlavonicScript) => Promise<Passage>;
}

export function createScriptureRepository(
  readScriptureFile: AssetReader['readScriptureFile'],
): ScriptureRepository {
  const fileTextsByName = new Map<string, Promise<string | null>>();

  function readFileOnce(fileName: string): Promise<string | null> {
    let fileText = fileTextsByName.get(fileName);
    if (!fileText) {
      fileText = readScriptureFile(fileName);
      fileTextsByName.set(fileName, fileText);
      // The caller receives the rejection; removing the entry lets a retry read the file again.
      fileText.catch(() => fileTextsByName.delete(fileName));
    }
    return fileText;
  }

  async function loadBook(bookCode: string, slavonicScript: SlavonicScript): Promise<BookTexts | null> {
    const [slavonic, russian] = await Promise.all([
      readFileOnce(getScriptureFileName(slavonicScript === 'civil' ? 'civil' : 'slavonic', bookCode)),
      readFileOnce(getScriptureFileName('russian', bookCode)),
    ]);
    return slavonic === null || russian === null ? null : { slavonic, russian };
  }

  return {
    async loadPassage(verseRanges, slavonicScript) {
      const books = await Promise.all(
        verseRanges.map(async ({ book }) => [book, await loadBook(book, slavonicScript)] as const),
      );
      return resolvePassage(verseRanges, new Map(books));
    },
  };
}
