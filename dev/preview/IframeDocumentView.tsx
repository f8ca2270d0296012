import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { DocumentViewProps } from '../../src/core/dependencies/documentView';

/** Stands in for the WebView. A `terminate-webview` event on the window simulates a killed renderer. */
export function IframeDocumentView({
  ref,
  html,
  backgroundColor,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: DocumentViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(onMessage);
  const handleTermination = useEffectEvent(onProcessTerminated);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useEffect(() => {
    const frameWindow = iframeRef.current?.contentWindow;
    if (!frameWindow) return;
    // Unlike srcdoc, document.write keeps the window, so the bridge exists before the document's script runs.
    const postMessage = (data: string) => setTimeout(() => handleMessage(data));
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } });
    frameWindow.document.open();
    frameWindow.document.write(html);
    frameWindow.document.close();
  }, [html]);

  useEffect(() => {
    const listener = () => handleTermination();
    window.addEventListener('terminate-webview', listener);
    return () => window.removeEventListener('terminate-webview', listener);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      scrolling="no"
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0, backgroundColor }}
    />
  );
}
