/** The document's own padding on each side of the text, in dp. */
export const DOCUMENT_GUTTER = 20;
/** The width in dp that margin footnotes add at the right of the text column. */
export const MARGIN_COLUMN_WIDTH = 200;
/** In dp at a text scale of 100%. Ponomar's letters are smaller than Noto Serif's at the same size. */
export const LECTERN_FONT_SIZES = { instructions: 23, civil: 26, church: 32 };
/** About 70 characters of Romanian, whose letters are narrower than the Russian ones. */
const MAX_LINE_WIDTH_EM = 35;

/** The widest that the text column gets at `fontSize`, in dp, with its gutters. */
export function getMaxColumnWidth(fontSize: number): number {
  return Math.round(fontSize * MAX_LINE_WIDTH_EM) + 2 * DOCUMENT_GUTTER;
}
