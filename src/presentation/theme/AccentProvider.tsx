import { createContext, use, useMemo } from 'react';
import type { ReactNode } from 'react';
import { Theme } from 'tamagui';

import type { Colour } from '../../core/day/dayEntry';
import { BRAND_COLOUR, getPalette } from '../../core/theme/palette';
import type { Palette } from '../../core/theme/palette';
import { useSetting } from '../hooks/useSetting';
import { getTamaguiThemeName } from './tamaguiConfig';

const AccentColourContext = createContext<Colour>(BRAND_COLOUR);

/** Makes the liturgical colour `colour` the accent of everything inside. */
export function AccentProvider({ colour, children }: { colour: Colour; children: ReactNode }) {
  const themeName = useSetting('theme');
  return (
    <AccentColourContext value={colour}>
      <Theme name={getTamaguiThemeName(themeName, colour)} forceClassName>
        {children}
      </Theme>
    </AccentColourContext>
  );
}

export function useAccentColour(): Colour {
  return use(AccentColourContext);
}

/** Colour values for what takes no Tamagui token, such as SVG and the WebView. `colour` replaces the accent. */
export function usePalette(colour?: Colour): Palette {
  const themeName = useSetting('theme');
  const accentColour = useAccentColour();
  return useMemo(() => getPalette(themeName, colour ?? accentColour), [themeName, colour, accentColour]);
}
