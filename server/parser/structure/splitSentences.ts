/** A word of at most four letters before a full stop is taken for an abbreviation, like the listed longer ones. */
const SENTENCE_END = /\.(?<=(?:[а-я]{5}|[»)\d])\.)(?<!(?:чч|цц|вв|еп|апп?|испп?|сср)\.) (?=[А-Я«])/;

/** Does not split inside «сщмчч. Петра, архиеп. Казанского». The full stops between sentences are removed. */
export function splitSentences(wording: string): string[] {
  return wording.split(SENTENCE_END);
}
