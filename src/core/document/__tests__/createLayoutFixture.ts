import type { DocumentLayout } from '../documentLayout';

/** Paragraphs of `lineCounts` lines, 10 dp apart. A line is 30 dp high and has `lineLength` characters. */
export function createLayoutFixture(lineCounts: number[], lineLength = 40): DocumentLayout {
  let height = 0;
  const paragraphs = lineCounts.map((lineCount) => {
    const top = height;
    height += lineCount * 30 + 10;
    const lineStarts = Array.from({ length: lineCount }, (_, lineIndex) => lineIndex * lineLength);
    return { top, lineHeight: 30, lineStarts, midWordLineStarts: [] };
  });
  return { height, sections: [], paragraphs };
}
