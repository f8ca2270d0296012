import type { ReactNode } from 'react';

import type { Colour } from '../../core/day/dayEntry';
import { BRAND_COLOUR } from '../../core/theme/palette';
import { selectDisplayedColour, selectTodayColour } from '../store/accentSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/storeTypes';
import { AccentProvider } from './AccentProvider';

const DISPLAYED_DAY_ROUTES = ['Day', 'Readings', 'Lectern'];

function selectRouteColour(state: RootState, routeName: string): Colour {
  if (!state.settings.welcomeDone) return BRAND_COLOUR;
  return DISPLAYED_DAY_ROUTES.includes(routeName) ? selectDisplayedColour(state) : selectTodayColour(state);
}

/** Provides the colour of the displayed day to the routes that show it, and today's colour to the others. */
export function RouteAccent({ routeName, children }: { routeName: string; children: ReactNode }) {
  const colour = useAppSelector((state) => selectRouteColour(state, routeName));
  return <AccentProvider colour={colour}>{children}</AccentProvider>;
}
