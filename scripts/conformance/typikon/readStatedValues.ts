import { decode } from 'html-entities';

export type Feature =
  'sticheronCount' | 'sticheraSplit' | 'kathismata' | 'katavasia' | 'resurrectionGospel' | 'canonSplit';

/** Every value that a day's text states, in any of its orders or dedication branches, in the order of the text. */
export type StatedValues = Record<Feature, string[]>;

const INNERMOST_PARENTHESIS = / ?\((?!Октоиха\))[^()]*\)/g;
const NOTE_PATTERN = /^(\d+ |Примечание)/;
const STICHERA_PATTERN = /^На «Господи,? воззвах» стихиры(.*?)(?:«Слава|$)/;
/** Some of the official texts have lost the dash before the count. */
const STICHERA_SHARE = /(.*?)(?: –|-й|тот же) (\d+)(?![-\d])/g;
const KATHISMATA_PATTERN = /^Кафизм[ыа] ((?:\d+-я(?:, | и )?)+)/;
const CANON_PATTERN = /^(?:Каноны?[ :]|В храме [^–]*– (?:канон|храма)).* на \d/;
const KATAVASIA_PATTERN = /^Катавасия (?!после)(.*?)(?:\. В 9-й|$)/;

/** One paragraph a line, without footnote markers. */
export function convertHtmlToText(html: string): string {
  const withoutMarkers = html.replace(/\s+/g, ' ').replace(/<a data-footnote[^>]*>\d+<\/a>/g, '');
  return decode(withoutMarkers.replace(/<\/p>|<br[^>]*>/g, '\n').replace(/<[^>]*>/g, ''));
}

function listRubricLines(text: string): string[] {
  return text
    .replace(/\u0301|\[\d+\]/g, '')
    .replace(/\u00a0/g, ' ')
    .split('\n')
    .map((line) => line.replace(INNERMOST_PARENTHESIS, '').replace(INNERMOST_PARENTHESIS, '').trim())
    .filter((line) => !NOTE_PATTERN.test(line));
}

/** Each count with its book, as in `Octoechos 7 + Menaion 3`. A bare «2-й» is a second canon of the same book. */
function formatSplit(shares: RegExpMatchArray[]): string {
  let book = '';
  return shares
    .map(([, description = '', count]) => {
      if (!/^,? (и )?2-й/.test(description))
        book = /Октоих|воскресн/.test(description) ? 'Octoechos' : 'Menaion';
      return `${book} ${count}`;
    })
    .join(' + ');
}

/** «два, на 16» is two canons of 8. A remark on ode 9 is not part of the split. */
function readCanonSplit(line: string): string {
  return formatSplit([
    ...line
      .replace('два, на 16', 'на 8 и 2-й на 8')
      .replace(/\. В 9-й песни.*/, '')
      .matchAll(/(.*?) на (\d+)/g),
  ]);
}

/** The first word of the irmos, `daily` for the irmoi of the last canon, or `both` for two sets of irmoi. */
function readKatavasia(description: string): string {
  if (description.startsWith('по 3-й')) return 'daily';
  const firstWords = [...description.matchAll(/«(\p{L}+)/gu)].map(([, word]) => word);
  return description.includes('обоих') || firstWords.length > 1 ? 'both' : (firstWords[0] ?? description);
}

/** Reads the official and the generated text alike, by the customary formulas. */
export function readStatedValues(text: string): StatedValues {
  const lines = listRubricLines(text);
  const listCaptures = (pattern: RegExp) => lines.flatMap((line) => pattern.exec(line)?.[1] ?? []);
  const sticheraShares = listCaptures(STICHERA_PATTERN)
    .map((description) => [...description.matchAll(STICHERA_SHARE)])
    .filter((shares) => shares.length > 0);
  const kathismata = listCaptures(KATHISMATA_PATTERN).map((list) => (list.match(/\d+/g) ?? []).join(', '));
  return {
    sticheronCount: sticheraShares.map((shares) =>
      String(shares.reduce((sum, share) => sum + Number(share[2]), 0)),
    ),
    sticheraSplit: sticheraShares.map(formatSplit),
    // A memorial Saturday gives each of its kathismata a paragraph.
    kathismata:
      kathismata.length > 1 && !kathismata.join().includes(', ') ? [kathismata.join(', ')] : kathismata,
    katavasia: listCaptures(KATAVASIA_PATTERN).map(readKatavasia),
    resurrectionGospel: listCaptures(/Евангелие (?:– )?воскресное (\d+)/),
    canonSplit: lines.filter((line) => CANON_PATTERN.test(line)).map(readCanonSplit),
  };
}
