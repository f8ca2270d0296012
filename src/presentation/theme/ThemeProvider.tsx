import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { TamaguiProvider, View } from 'tamagui';

import { BRAND_COLOUR, getColorScheme } from '../../core/theme/palette';
import { useDependencies } from '../hooks/useDependencies';
import { useSetting } from '../hooks/useSetting';
import { usePalette } from './AccentProvider';
import { getTamaguiThemeName, tamaguiConfig } from './tamaguiConfig';

/** Applies the theme setting to the components and the system's own surfaces. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { applySystemAppearance } = useDependencies();
  const themeName = useSetting('theme');
  const colorScheme = getColorScheme(themeName);
  const backgroundColor = usePalette().pageBackground;

  useEffect(() => {
    applySystemAppearance({ colorScheme, backgroundColor });
  }, [applySystemAppearance, colorScheme, backgroundColor]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={getTamaguiThemeName(themeName, BRAND_COLOUR)}>
      <View flex={1} backgroundColor="$pageBackground">
        {children}
      </View>
    </TamaguiProvider>
  );
}
