export interface Score {
  name: string;
  matchCount: number;
  totalCount: number;
  /** The lowest passing `matchCount / totalCount`; null for a figure that is only reported. */
  threshold: number | null;
  /** One line for each mismatch. Printed on failure, or with `--verbose`. */
  differences?: string[];
  /** Lines that are always printed, such as misprints in the source. */
  notes?: string[];
}

/** The default export of each file in `checks/`. */
export type ConformanceCheck = () => Score[] | Promise<Score[]>;

/** A score in which each of `differences` is one mismatch among `totalCount` items. */
export function createScore(fields: Required<Omit<Score, 'matchCount' | 'notes'>>): Score {
  return { ...fields, matchCount: fields.totalCount - fields.differences.length };
}

export function isPassingScore({ matchCount, totalCount, threshold }: Score): boolean {
  return threshold === null || (totalCount > 0 && matchCount / totalCount >= threshold);
}

export function formatScore(score: Score): string {
  const { name, matchCount, totalCount, threshold } = score;
  const figure = `${name}: ${((100 * matchCount) / totalCount).toFixed(2)}% (${matchCount}/${totalCount})`;
  if (threshold === null) return `     ${figure}`;
  return `${isPassingScore(score) ? 'ok  ' : 'FAIL'} ${figure}, threshold ${Number((100 * threshold).toFixed(2))}%`;
}
