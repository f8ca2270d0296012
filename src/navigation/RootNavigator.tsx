import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { getColorScheme } from '../core/theme/palette';
import { useSetting } from '../presentation/hooks/useSetting';
import { usePalette } from '../presentation/theme/AccentProvider';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';
import * as screens from './screenLoaders';
import { TabNavigator } from './TabNavigator';
import { useAppLinks } from './useAppLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The navigators paint these colours behind a transition. */
function useNavigationTheme(): Theme {
  const dark = getColorScheme(useSetting('theme')) === 'dark';
  const { pageBackground: background, cardBackground: card } = usePalette();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background, card } }),
    [dark, background, card],
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const edition = useSetting('edition');
  const isWelcomeDone = useSetting('welcomeDone');
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const openPendingLink = useAppLinks(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={openPendingLink}
      onStateChange={openPendingLink}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // iOS asks the top screen of the stack for the status bar, so React Native's `StatusBar` has no effect.
        screenOptions={{ headerShown: false, statusBarStyle: theme.dark ? 'light' : 'dark' }}
        screenLayout={renderScreenLayout}
      >
        {isWelcomeDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {/* The back gesture would take the swipe that turns to the previous page. */}
            <Stack.Screen
              name="Lectern"
              getComponent={screens.loadLecternScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="Bedside"
              getComponent={screens.loadBedsideScreen}
              options={{
                animation: 'fade',
                autoHideHomeIndicator: true,
                navigationBarHidden: true,
                statusBarHidden: true,
              }}
            />
            {edition === 'ru' && (
              <>
                <Stack.Screen name="SaintGroup" getComponent={screens.loadSaintGroupScreen} />
                <Stack.Screen name="SaintDetail" getComponent={screens.loadSaintDetailScreen} />
                <Stack.Screen name="MySaintForm" getComponent={screens.loadMySaintFormScreen} />
              </>
            )}
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={screens.loadWelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
