import serif from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import serifItalic from '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf';
import serifBold from '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf';
import slavonic from '@expo-google-fonts/ponomar/400Regular/Ponomar_400Regular.ttf';
import bold from '@tamagui/font-inter/otf/Inter-Bold.otf';
import thin from '@tamagui/font-inter/otf/Inter-ExtraLight.otf';
import regular from '@tamagui/font-inter/otf/Inter-Regular.otf';
import semiBold from '@tamagui/font-inter/otf/Inter-SemiBold.otf';

import type { FontName } from '../../core/theme/typography';

/** Each weight is its own family, because Android does not select a weight among fonts loaded at run time. */
export const FONTS: Record<FontName, { family: string; assetModule: number }> = {
  thin: { family: 'Inter-ExtraLight', assetModule: thin },
  regular: { family: 'Inter-Regular', assetModule: regular },
  semiBold: { family: 'Inter-SemiBold', assetModule: semiBold },
  bold: { family: 'Inter-Bold', assetModule: bold },
  serif: { family: 'NotoSerif-Regular', assetModule: serif },
  serifBold: { family: 'NotoSerif-Bold', assetModule: serifBold },
  serifItalic: { family: 'NotoSerif-Italic', assetModule: serifItalic },
  slavonic: { family: 'Ponomar-Regular', assetModule: slavonic },
};
