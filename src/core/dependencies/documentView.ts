import type { Ref } from 'react';

export interface DocumentViewHandle {
  /** Delivers `data` as a `message` event: on `document` on Android, on `window` on iOS. */
  postMessage: (data: string) => void;
}

/**
 * A WebView that fills its parent, never scrolls and never navigates.
 * The document replies through `window.ReactNativeWebView.postMessage`.
 */
export interface DocumentViewProps {
  ref: Ref<DocumentViewHandle>;
  /** A change reloads the document. */
  html: string;
  backgroundColor: string;
  accessibilityLabel: string;
  onMessage: (data: string) => void;
  /** The system killed the renderer; the view must be mounted again. */
  onProcessTerminated: () => void;
}
