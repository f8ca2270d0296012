import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import type { DocumentLink } from '../../../core/document/documentLink';
import { LECTERN_FONT_SIZES } from '../../../core/document/documentMetrics';
import type { DocumentInput } from '../../../core/document/protocol';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { CenteredScrollView } from '../../components/CenteredScrollView';
import { Sheet } from '../../components/Sheet';
import { TextSizeControl } from '../../components/TextSizeControl';
import { DocumentFrame } from '../../document/DocumentFrame';
import { useDependencies } from '../../hooks/useDependencies';
import { useFoldPosture } from '../../hooks/useFoldPosture';
import { useMessages } from '../../hooks/useMessages';
import { useWakeLock } from '../../hooks/useWakeLock';
import { LecternHeader } from './LecternHeader';
import type { LecternText } from './lecternText';
import { PageControls } from './PageControls';
import { SectionSheet } from './SectionSheet';
import { usePageKeys } from './usePageKeys';
import { usePages } from './usePages';

interface LecternProps {
  /** The caller sets a new `key` when `positionId`, the order or the version changes. */
  text: LecternText;
  /** Shown while `text.content` is null. */
  emptyState: ReactNode;
  /** Keys turn no page while the caller's own sheet is open. */
  hasOpenSheet?: boolean;
  onLinkPress?: (link: DocumentLink) => void;
  onBack?: () => void;
}

/** Full-screen pages. On a half-folded device the text is above the hinge and all controls are below it. */
export function Lectern({ text, emptyState, hasOpenSheet = false, onLinkPress, onBack }: LecternProps) {
  const { content } = text;
  const navigation = useNavigation();
  const messages = useMessages(lecternMessages);
  const { textSize } = useMessages(commonMessages);
  const { keyEvents } = useDependencies();
  const insets = useSafeAreaInsets();
  const split = useFoldPosture();
  const [openSheet, setOpenSheet] = useState<'sections' | 'textSize' | null>(null);
  const pages = usePages(text);
  const handleDocumentKey = usePageKeys(useIsFocused() && !openSheet && !hasOpenSheet, pages.turnPage);
  useWakeLock();

  function handleInput(input: DocumentInput) {
    if (input.type === 'link') onLinkPress?.(input.link);
    if (input.type === 'key') handleDocumentKey(input.event);
    if (input.type === 'touch') {
      keyEvents.restoreFocus();
      if (input.step) pages.turnPage(input.step);
    }
  }

  const instructions = content?.kind === 'instructions' ? content : null;
  const sectionTitle = instructions?.sections[pages.sectionIndex]?.title;
  const header = (
    <LecternHeader
      title={sectionTitle ? `${sectionTitle} · ${text.title}` : text.title}
      notice={text.notice}
      onClose={() => navigation.goBack()}
      onBack={onBack}
      onTitlePress={instructions ? () => setOpenSheet('sections') : undefined}
      onTextSizePress={() => setOpenSheet('textSize')}
    />
  );
  const textAreaSize = split
    ? { height: split.hingeTop - insets.top, marginBottom: split.hingeBottom - split.hingeTop }
    : { flex: 1 };

  return (
    <YStack
      flex={1}
      backgroundColor="$pageBackground"
      paddingTop={insets.top}
      paddingRight={insets.right}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
    >
      {!split && header}
      <YStack {...textAreaSize} justifyContent="center">
        {content ? (
          <DocumentFrame
            mode="paged"
            size={{ flex: 1 }}
            content={content}
            baseFontSize={LECTERN_FONT_SIZES[content.kind === 'reading' ? content.script : content.kind]}
            page={pages.page}
            accessibilityLabel={messages.lectern}
            onLayoutReport={pages.handleLayoutReport}
            onInput={handleInput}
          />
        ) : (
          <CenteredScrollView>{emptyState}</CenteredScrollView>
        )}
      </YStack>
      {split && header}
      {content && (
        <PageControls
          pageIndex={pages.pageIndex}
          pageCount={pages.pageCount}
          isExpanded={split !== null}
          onTurn={pages.turnPage}
        />
      )}

      {instructions && (
        <SectionSheet
          isOpen={openSheet === 'sections'}
          content={instructions}
          sectionIndex={pages.sectionIndex}
          onSelect={pages.showSection}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <Sheet isOpen={openSheet === 'textSize'} title={textSize} onClose={() => setOpenSheet(null)}>
        <TextSizeControl />
      </Sheet>
    </YStack>
  );
}
