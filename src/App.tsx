import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { AppDependencies } from './core/dependencies/appDependencies';
import { RootNavigator } from './navigation/RootNavigator';
import { HomeScreenUpdater } from './presentation/components/HomeScreenUpdater';
import { ScreenErrorBoundary } from './presentation/components/ScreenErrorBoundary';
import { SheetHost } from './presentation/components/SheetHost';
import { StorageProblemBanner } from './presentation/components/StorageProblemBanner';
import { useAppLifecycle } from './presentation/hooks/useAppLifecycle';
import { DependenciesContext, useDependencies } from './presentation/hooks/useDependencies';
import { createAppStore } from './presentation/store/createAppStore';
import type { AppStore } from './presentation/store/createAppStore';
import { loadFonts } from './presentation/theme/loadFonts';
import { ThemeProvider } from './presentation/theme/ThemeProvider';

async function prepareApp(dependencies: AppDependencies): Promise<AppStore> {
  // If a font fails to load, the app still starts, with the system font in its stead.
  const [store] = await Promise.all([createAppStore(dependencies), loadFonts().catch(console.error)]);
  return store;
}

function AppShell() {
  const { hideSplashScreen } = useDependencies();
  useAppLifecycle();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
  return (
    <ScreenErrorBoundary>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <StorageProblemBanner />
      <HomeScreenUpdater />
    </ScreenErrorBoundary>
  );
}

/** The splash screen stays until the settings and fonts are loaded, so the first frame has the user's theme. */
export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void prepareApp(dependencies).then(setStore);
  }, [dependencies]);

  if (!store) return null;
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <AppShell />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DependenciesContext>
  );
}
