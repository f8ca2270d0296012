import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { DocumentViewHandle } from '../../core/dependencies/documentView';
import type { DocumentContent } from '../../core/document/documentContent';
import type { Page } from '../../core/document/pagination';
import type {
  DocumentFont,
  DocumentInput,
  DocumentMessage,
  DocumentMode,
  HostMessage,
  LayoutReport,
} from '../../core/document/protocol';
import { useDependencies } from '../hooks/useDependencies';
import { useSetting } from '../hooks/useSetting';
import { usePalette } from '../theme/AccentProvider';
import { buildDocumentHtml } from './buildDocumentHtml';
import { readDocumentFonts } from './readDocumentFonts';

export interface DocumentProps {
  /** Must not change while the document is mounted. */
  mode: DocumentMode;
  /** Sent again whenever its identity changes. */
  content: DocumentContent;
  /** In dp at a text scale of 100%. */
  baseFontSize: number;
  /** Paged mode only: the part of the content to show. */
  page?: Page;
  accessibilityLabel: string;
  /** Called for the current content only. */
  onLayoutReport: (report: LayoutReport) => void;
  onInput: (input: DocumentInput) => void;
}

/** One WebView, loaded once. Each change of a prop or a setting reaches it as a message. */
export function DocumentBridge({
  mode,
  content,
  baseFontSize,
  page,
  accessibilityLabel,
  onLayoutReport,
  onInput,
  onProcessTerminated,
}: DocumentProps & { onProcessTerminated: () => void }) {
  const { DocumentView, assetReader } = useDependencies();
  const palette = usePalette();
  const dedication = useSetting('dedication');
  const fontSize = (baseFontSize * useSetting('textScale')) / 100;

  const viewRef = useRef<DocumentViewHandle>(null);
  const contentIdRef = useRef(0);
  const [html] = useState(() => buildDocumentHtml(mode, palette.pageBackground));
  const [fonts, setFonts] = useState<DocumentFont[] | null>(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    void readDocumentFonts(assetReader, mode).then(setFonts);
  }, [assetReader, mode]);

  // Its identity changes once the document and the fonts have loaded, which runs the effects below in order.
  const sendMessage = useCallback(
    (message: HostMessage) => {
      if (loadCount > 0 && fonts) viewRef.current?.postMessage(JSON.stringify(message));
    },
    [loadCount, fonts],
  );

  useLayoutEffect(() => {
    if (fonts) sendMessage({ type: 'fonts', fonts });
  }, [sendMessage, fonts]);

  useLayoutEffect(() => {
    sendMessage({ type: 'appearance', appearance: { palette, fontSize, dedication } });
  }, [sendMessage, palette, fontSize, dedication]);

  useLayoutEffect(() => {
    contentIdRef.current += 1;
    sendMessage({ type: 'content', contentId: contentIdRef.current, content });
  }, [sendMessage, content]);

  useLayoutEffect(() => {
    if (page) sendMessage({ type: 'page', page });
  }, [sendMessage, page]);

  function handleMessage(data: string) {
    const message = JSON.parse(data) as DocumentMessage;
    if (message.type === 'ready') setLoadCount((count) => count + 1);
    else if (message.type !== 'layout') onInput(message);
    else if (message.contentId === contentIdRef.current) onLayoutReport(message);
  }

  return (
    <DocumentView
      ref={viewRef}
      html={html}
      backgroundColor={palette.pageBackground}
      accessibilityLabel={accessibilityLabel}
      onMessage={handleMessage}
      onProcessTerminated={onProcessTerminated}
    />
  );
}
