import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { useMessages } from '../hooks/useMessages';
import { Button } from './Button';
import { CenteredScrollView } from './CenteredScrollView';
import { EmptyState } from './EmptyState';

function ScreenError({ resetErrorBoundary }: FallbackProps) {
  const messages = useMessages(commonMessages);
  const { top, bottom } = useSafeAreaInsets();
  // Undefined in the outermost boundary, which is above the navigators.
  const navigation = use(NavigationContext);
  return (
    <View flex={1} paddingTop={top} paddingBottom={bottom} backgroundColor="$pageBackground">
      <CenteredScrollView>
        <EmptyState
          icon="exclamation-triangle"
          title={messages.screenErrorTitle}
          detail={messages.screenErrorDetail}
        >
          <Button title={messages.retry} onPress={resetErrorBoundary} />
          {navigation?.canGoBack() && (
            <Button variant="secondary" title={messages.back} onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </CenteredScrollView>
    </View>
  );
}

/** Confines a render error to one screen, so that the tabs stay usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}
