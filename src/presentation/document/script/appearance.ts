import { classifyParagraph } from '../../../core/document/dedicationEmphasis';
import {
  DOCUMENT_GUTTER,
  getMaxColumnWidth,
  MARGIN_COLUMN_WIDTH,
} from '../../../core/document/documentMetrics';
import type { DocumentAppearance, DocumentFont } from '../../../core/document/protocol';
import type { Dedication } from '../../../core/settings/settings';
import { TEXT_STYLES } from '../../../core/theme/typography';

/** A font that fails to decode is replaced by the system's fallback font. */
export async function loadFonts(fonts: DocumentFont[]): Promise<void> {
  await Promise.allSettled(
    fonts.map(async ({ family, weight, style, base64 }) => {
      const fontFace = new FontFace(family, `url(data:font/sfnt;base64,${base64})`, { weight, style });
      document.fonts.add(await fontFace.load());
    }),
  );
}

export function applyStyleProperties({ palette, fontSize }: DocumentAppearance): void {
  // Line heights are whole pixels, because WebKit truncates fractions and the reported lines would drift.
  const lengths = {
    fontSize,
    lineHeight: Math.round(fontSize * TEXT_STYLES.reading.lineHeight),
    noteLineHeight: Math.round(fontSize * 1.4),
    slavonicLineHeight: Math.round(fontSize * TEXT_STYLES.slavonic.lineHeight),
    headingLineHeight: Math.round(fontSize * 1.1),
    rubricLineHeight: Math.round(fontSize * 0.8),
    gutter: DOCUMENT_GUTTER,
    maxColumnWidth: getMaxColumnWidth(fontSize),
    marginColumnWidth: MARGIN_COLUMN_WIDTH,
  };
  const { style } = document.documentElement;
  for (const [name, colour] of Object.entries(palette)) style.setProperty(`--${name}`, colour);
  for (const [name, length] of Object.entries(lengths)) style.setProperty(`--${name}`, `${length}px`);
}

export function applyDedication(paragraphs: HTMLElement[], dedication: Dedication | null): void {
  for (const paragraph of paragraphs) {
    paragraph.dataset.emphasis = dedication ? classifyParagraph(paragraph.textContent, dedication) : 'normal';
  }
}
