import { useImperativeHandle, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../core/dependencies/documentView';

/** A URL outside the whitelist would bypass `isInlineDocument` and open in the browser. */
const ORIGIN_WHITELIST = ['*'];

/** iOS also asks before it loads the inline HTML itself. */
function isInlineDocument({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

/** Sets no `androidLayerType` or opacity: either adds a hardware layer, which crashes Android on a long document. */
export function WebDocumentView({
  ref,
  html,
  backgroundColor,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: DocumentViewProps) {
  const webViewRef = useRef<WebView<object>>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);
  return (
    <WebView<object>
      ref={webViewRef}
      source={source}
      // An opaque colour would make the WKWebView opaque, and then it is white until its first paint.
      style={{ backgroundColor: 'transparent' }}
      containerStyle={{ backgroundColor }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isInlineDocument}
      // An iPad would otherwise lay the document out as a desktop site.
      contentMode="mobile"
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      setBuiltInZoomControls={false}
      // The document applies the text size itself; Android would multiply it by the system's.
      textZoom={100}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
    />
  );
}
