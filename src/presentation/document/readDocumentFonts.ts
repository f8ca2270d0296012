import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AssetReader } from '../../core/dependencies/assetReader';
import type { DocumentFont, DocumentMode } from '../../core/document/protocol';
import type { FontName } from '../../core/theme/typography';
import { FONTS } from '../theme/fonts';

type FontDescriptor = Omit<DocumentFont, 'base64'> & { fontName: FontName };

const INSTRUCTION_FONTS: FontDescriptor[] = [
  { fontName: 'serif', family: 'Noto Serif', weight: '400', style: 'normal' },
  { fontName: 'serifBold', family: 'Noto Serif', weight: '700', style: 'normal' },
  { fontName: 'serifItalic', family: 'Noto Serif', weight: '400', style: 'italic' },
  { fontName: 'semiBold', family: 'Inter', weight: '600', style: 'normal' },
];

const FONTS_BY_MODE: Record<DocumentMode, FontDescriptor[]> = {
  flow: INSTRUCTION_FONTS,
  paged: [...INSTRUCTION_FONTS, { fontName: 'slavonic', family: 'Ponomar', weight: '400', style: 'normal' }],
};

const readFontOnce = weakMapMemoize((assetReader: AssetReader, fontName: FontName) =>
  assetReader.readBase64(FONTS[fontName].assetModule),
);

/** Omits a font that cannot be read, so that the text still appears, in the system's font. */
export async function readDocumentFonts(
  assetReader: AssetReader,
  mode: DocumentMode,
): Promise<DocumentFont[]> {
  const results = await Promise.allSettled(
    FONTS_BY_MODE[mode].map(async ({ fontName, ...descriptor }) => ({
      ...descriptor,
      base64: await readFontOnce(assetReader, fontName),
    })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}
