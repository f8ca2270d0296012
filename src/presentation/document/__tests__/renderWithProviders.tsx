import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createFakeAppDependencies } from '../../../../test/fakes/createFakeAppDependencies';
import type { AppDependencies } from '../../../core/dependencies/appDependencies';
import { SheetHost } from '../../components/SheetHost';
import { DependenciesContext } from '../../hooks/useDependencies';
import { createAppStore } from '../../store/createAppStore';
import { ThemeProvider } from '../../theme/ThemeProvider';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export async function renderWithProviders(element: ReactElement, overrides: Partial<AppDependencies> = {}) {
  const dependencies = { ...createFakeAppDependencies(), ...overrides };
  const store = await createAppStore(dependencies);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DependenciesContext value={dependencies}>
        <StoreProvider store={store}>
          <GestureHandlerRootView>
            <SafeAreaInsetsContext value={INSETS}>
              <ThemeProvider>
                <SheetHost>{children}</SheetHost>
              </ThemeProvider>
            </SafeAreaInsetsContext>
          </GestureHandlerRootView>
        </StoreProvider>
      </DependenciesContext>
    );
  }

  await render(element, { wrapper: Providers });
  return store;
}
