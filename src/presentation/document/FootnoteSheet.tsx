import { useMemo, useState } from 'react';
import { View } from 'tamagui';

import type { IsoDate } from '../../core/date/isoDate';
import type { OrderedDay } from '../../core/day/orders';
import type { DocumentLink } from '../../core/document/documentLink';
import { listOrderFootnotes } from '../../core/document/listOrderFootnotes';
import { documentMessages } from '../../core/i18n/messages/documentMessages';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Sheet } from '../components/Sheet';
import { useMessages } from '../hooks/useMessages';
import { FootnoteText } from './FootnoteText';
import { openLink } from './openLink';

interface FootnoteSheetProps {
  day: OrderedDay;
  /** Null closes the sheet. */
  footnoteId: string | null;
  onFootnoteChange: (footnoteId: string | null) => void;
  /** Called after the sheet has asked to close. */
  onDayLinkPress: (date: IsoDate) => void;
}

function NumberTile({ footnoteId }: { footnoteId: string | null }) {
  return (
    <View
      minWidth={36}
      minHeight={36}
      paddingHorizontal="$xs"
      borderRadius="$tile"
      backgroundColor="$accentTint"
      alignItems="center"
      justifyContent="center"
    >
      <AppText variant="control" color="$accent">
        {footnoteId}
      </AppText>
    </View>
  );
}

export function FootnoteSheet({ day, footnoteId, onFootnoteChange, onDayLinkPress }: FootnoteSheetProps) {
  const messages = useMessages(documentMessages);
  const footnotes = useMemo(() => listOrderFootnotes(day), [day]);

  // The last footnote stays in the sheet while it slides out.
  const [displayedId, setDisplayedId] = useState(footnoteId);
  if (footnoteId !== null && footnoteId !== displayedId) setDisplayedId(footnoteId);
  const footnoteIndex = footnotes.findIndex(({ id }) => id === displayedId);
  const footnote = footnotes[footnoteIndex];

  function handleLinkPress(link: DocumentLink) {
    if (link.kind === 'day') onFootnoteChange(null);
    openLink(link, { onFootnotePress: onFootnoteChange, onDayLinkPress });
  }

  function renderStepButton(step: number, icon: string, label: string) {
    const targetId = footnotes[footnoteIndex + step]?.id ?? null;
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={targetId === null}
        onPress={() => onFootnoteChange(targetId)}
      />
    );
  }

  return (
    <Sheet
      isOpen={footnoteId !== null}
      title={messages.footnote}
      leading={<NumberTile footnoteId={displayedId} />}
      actions={
        <>
          {renderStepButton(-1, 'chevron-left', messages.previousFootnote)}
          {renderStepButton(1, 'chevron-right', messages.nextFootnote)}
        </>
      }
      onClose={() => onFootnoteChange(null)}
    >
      {footnote ? (
        <FootnoteText html={footnote.html} onLinkPress={handleLinkPress} />
      ) : (
        <AppText color="$secondaryText">{messages.missingFootnote}</AppText>
      )}
    </Sheet>
  );
}
