export type Link =
  | { kind: 'footnote'; id: string }
  | { kind: 'date'; date: string }
  | { kind: 'external'; url: string }
  /** A link within the source page. `name` is its own `id` or `name`, or empty. It is never rendered. */
  | { kind: 'anchor'; name: string };

/** Text with one style. The runs of one source link share one `link` object. */
export interface SourceRun {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isSuperscript: boolean;
  link: Link | null;
}

/** A source element that groups paragraphs. Compared by identity. */
export interface Container {
  parent: Container | null;
}

/** What a class name of the source says of a paragraph. */
export type ParagraphRole = 'header' | 'readings' | 'serviceNote';

/** One source paragraph, or one line of a paragraph that contains `<br>`. */
export interface Paragraph {
  runs: SourceRun[];
  /** The text for matching; see `normalizeWording`. */
  wording: string;
  role: ParagraphRole | null;
  container: Container | null;
  /** The inline note that holds the paragraph. */
  note: Container | null;
  /** True when only `<br>` separates it from the previous paragraph. */
  followsLineBreak: boolean;
  followsHorizontalRule: boolean;
}

const NUMBER_LABEL = /^\s*\[?(\d{1,3})\]?\s*$/;

export function createPlainRun(text: string): SourceRun {
  return { text, isBold: false, isItalic: false, isSuperscript: false, link: null };
}

export function joinRuns(runs: SourceRun[]): string {
  return runs.map((run) => run.text).join('');
}

/** The number of a run whose whole text is "3" or "[3]". */
export function getNumberLabel(run: SourceRun): string | null {
  return NUMBER_LABEL.exec(run.text)?.[1] ?? null;
}

export function isNumberedAnchor(run: SourceRun): boolean {
  return run.link?.kind === 'anchor' && getNumberLabel(run) !== null;
}

/**
 * Replaces each match of the global `pattern` with the run that `createRun` returns.
 * A match for which it returns null stays as it is. `offset` is the match's index in the joined text.
 */
export function replaceInRuns(
  runs: SourceRun[],
  pattern: RegExp,
  createRun: (match: RegExpExecArray, run: SourceRun, offset: number) => SourceRun | null,
): SourceRun[] {
  if (!runs.some(({ text }) => text.search(pattern) >= 0)) return runs;
  const outputRuns: SourceRun[] = [];
  let runOffset = 0;
  for (const run of runs) {
    let consumedLength = 0;
    for (const match of run.text.matchAll(pattern)) {
      const replacement = createRun(match, run, runOffset + match.index);
      if (!replacement) continue;
      outputRuns.push({ ...run, text: run.text.slice(consumedLength, match.index) }, replacement);
      consumedLength = match.index + match[0].length;
    }
    outputRuns.push(consumedLength === 0 ? run : { ...run, text: run.text.slice(consumedLength) });
    runOffset += run.text.length;
  }
  return outputRuns.filter((run) => run.text !== '');
}
