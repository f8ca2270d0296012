import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { ScreenErrorBoundary } from '../presentation/components/ScreenErrorBoundary';
import { RouteAccent } from '../presentation/theme/RouteAccent';

export interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** The `screenLayout` of every navigator: the route's accent, the page colour and an error boundary. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps) {
  return (
    <ScreenErrorBoundary>
      <RouteAccent routeName={route.name}>
        <View flex={1} backgroundColor="$pageBackground">
          {children}
        </View>
      </RouteAccent>
    </ScreenErrorBoundary>
  );
}
