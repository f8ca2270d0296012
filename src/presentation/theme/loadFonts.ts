import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { loadAsync } from 'expo-font';

import { FONTS } from './fonts';

/** Loads the text and icon fonts from the app's assets. */
export function loadFonts(): Promise<void> {
  const textFonts = Object.fromEntries(
    Object.values(FONTS).map(({ family, assetModule }) => [family, assetModule]),
  );
  // The package declares FontAwesome5 as `any`.
  const { font: iconFonts } = FontAwesome5 as { font: Record<string, number> };
  return loadAsync({ ...textFonts, ...iconFonts });
}
