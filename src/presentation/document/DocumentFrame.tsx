import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { documentMessages } from '../../core/i18n/messages/documentMessages';
import { Button } from '../components/Button';
import { CenteredScrollView } from '../components/CenteredScrollView';
import { EmptyState } from '../components/EmptyState';
import { useMessages } from '../hooks/useMessages';
import { DocumentBridge } from './DocumentBridge';
import type { DocumentProps } from './DocumentBridge';

const MAX_FAILURE_COUNT = 3;
/** The system routinely kills a background app's renderer, so only failures in quick succession add up. */
const FAILURE_RESET_DELAY_MS = 60_000;

interface DocumentFrameProps extends DocumentProps {
  /** No opacity or transform: on Android they give a tall WebView a hardware layer, which crashes it. */
  size: Pick<ViewStyle, 'flex' | 'height'>;
  /** Called when an error message replaces the document. */
  onRenderError?: () => void;
}

/** A document that is mounted again, at the same size, when the system kills its renderer. */
export function DocumentFrame({ size, onRenderError, ...documentProps }: DocumentFrameProps) {
  const messages = useMessages(documentMessages);
  const { retry } = useMessages(commonMessages);
  const [failureCount, setFailureCount] = useState(0);
  const [mountCount, setMountCount] = useState(1);

  useEffect(() => {
    if (failureCount === 0 || failureCount >= MAX_FAILURE_COUNT) return undefined;
    const timeout = setTimeout(() => setFailureCount(0), FAILURE_RESET_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [failureCount]);

  function remountDocument() {
    setFailureCount(failureCount + 1);
    setMountCount(mountCount + 1);
    if (failureCount + 1 === MAX_FAILURE_COUNT) onRenderError?.();
  }

  if (failureCount >= MAX_FAILURE_COUNT) {
    const errorState = (
      <EmptyState
        icon="exclamation-triangle"
        title={messages.renderErrorTitle}
        detail={messages.renderErrorDetail}
      >
        <Button title={retry} onPress={() => setFailureCount(0)} />
      </EmptyState>
    );
    // A flow document is already inside the screen's scroll view.
    return documentProps.mode === 'flow' ? errorState : <CenteredScrollView>{errorState}</CenteredScrollView>;
  }
  return (
    <View style={size}>
      <DocumentBridge key={mountCount} {...documentProps} onProcessTerminated={remountDocument} />
    </View>
  );
}
