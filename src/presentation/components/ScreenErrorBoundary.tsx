import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { useMessages } from '../hooks/useMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ScreenError({ resetErrorBoundary }: FallbackProps) {
  const messages = useMessages(commonMessages);
  return (
    <View flex={1} justifyContent="center" backgroundColor="$pageBackground">
      <EmptyState
        icon="exclamation-triangle"
        title={messages.screenErrorTitle}
        detail={messages.screenErrorDetail}
      >
        <Button title={messages.retry} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** Confines a render error to one screen, so that the tabs stay usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}
