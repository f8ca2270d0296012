/**
 * A Scripture asset holds one book in one text: a `#chapter` line, then one `verse text` line for each verse.
 * A chapter is found by a substring search, so opening a reading never parses the whole book.
 */

/** `civil` is the Slavonic text in accented civil script. */
export type ScriptureVariant = 'slavonic' | 'civil' | 'russian';

/** Verse text by verse number. */
export type Chapter = Map<number, string>;

/** Lower case, without hyphens: Android derives a resource name from it. */
export function getScriptureFileName(variant: ScriptureVariant, bookCode: string): string {
  return `${variant}_${bookCode.toLowerCase()}.txt`;
}

export function serializeChapters(chapters: ReadonlyMap<number, Chapter>): string {
  const lines = [...chapters].flatMap(([chapterNumber, chapter]) => [
    `#${chapterNumber}`,
    ...[...chapter].map(([verseNumber, text]) => `${verseNumber} ${text}`),
  ]);
  return `${lines.join('\n')}\n`;
}

/** Empty when `fileText` does not contain the chapter. */
export function readChapter(fileText: string, chapterNumber: number): Chapter {
  const chapter: Chapter = new Map();
  const heading = `#${chapterNumber}\n`;
  const headingIndex = fileText.indexOf(heading);
  if (headingIndex < 0) return chapter;

  const startIndex = headingIndex + heading.length;
  const endIndex = fileText.indexOf('#', startIndex);
  for (const line of fileText.slice(startIndex, endIndex < 0 ? undefined : endIndex).split('\n')) {
    const spaceIndex = line.indexOf(' ');
    if (spaceIndex > 0) chapter.set(Number(line.slice(0, spaceIndex)), line.slice(spaceIndex + 1));
  }
  return chapter;
}
