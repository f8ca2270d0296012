import { useMemo, useState } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import { getReadingPositionKey } from '../../../core/day/readingPosition';
import { buildInstructionContent } from '../../../core/document/buildInstructionContent';
import { getInstructionPositionId } from '../../../core/document/positionId';
import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { FootnoteSheet } from '../../document/FootnoteSheet';
import { openLink } from '../../document/openLink';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSetting } from '../../hooks/useSetting';
import { selectLinkOrigins } from '../../store/dateSlice';
import { followDayLink, returnFromDayLink } from '../../store/dayLinkThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MissingInstructions } from '../day/MissingInstructions';
import { useFootnoteSelection } from '../day/useFootnoteSelection';
import { Lectern } from './Lectern';
import type { LecternText } from './lecternText';

function useInstructionText(): LecternText {
  const { day, status } = useDisplayedDay();
  const language = useSetting('language');
  return useMemo(() => {
    const messages = lecternMessages[language];
    const hasText = status === 'ready' || status === 'provisional';
    const notice = status === 'provisional' ? messages.provisionalNotice : messages.generatedNotice;
    return {
      content: hasText ? buildInstructionContent(day, language, { hasMarginFootnotes: false }) : null,
      title: formatDayAndMonth(day.date, language),
      notice: hasText && day.sourceType === 'generated' ? notice : null,
      day,
      positionId: getInstructionPositionId(day),
    };
  }, [day, status, language]);
}

/** The displayed day's instructions. A link opens the other day in the lectern, and Back returns. */
export function InstructionLectern() {
  const dispatch = useAppDispatch();
  const { day } = useDisplayedDay();
  const text = useInstructionText();
  const [footnoteId, setFootnoteId] = useFootnoteSelection(day);
  const linkCount = useAppSelector((state) => selectLinkOrigins(state).length);
  // Back closes the lectern rather than undo a link that was followed before it opened.
  const [earlierLinkCount, setEarlierLinkCount] = useState(linkCount);
  if (linkCount < earlierLinkCount) setEarlierLinkCount(linkCount);
  const canReturn = linkCount > earlierLinkCount;

  const followLink = (date: IsoDate) => dispatch(followDayLink(date));
  const returnToOrigin = () => dispatch(returnFromDayLink());
  useHardwareBack(canReturn, returnToOrigin);

  return (
    <>
      <Lectern
        key={`${getReadingPositionKey(text.positionId)}/${day.orderId}/${day.version}`}
        text={text}
        emptyState={<MissingInstructions />}
        hasOpenSheet={footnoteId !== null}
        onLinkPress={(link) => openLink(link, { onFootnotePress: setFootnoteId, onDayLinkPress: followLink })}
        onBack={canReturn ? returnToOrigin : undefined}
      />
      <FootnoteSheet
        day={day}
        footnoteId={footnoteId}
        onFootnoteChange={setFootnoteId}
        onDayLinkPress={followLink}
      />
    </>
  );
}
