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
import { showDate } from '../../store/dayThunks';
import { useAppDispatch } from '../../store/hooks';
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
  const [originDates, setOriginDates] = useState<IsoDate[]>([]);
  const originDate = originDates.at(-1);

  function followDayLink(date: IsoDate) {
    if (date === day.date) return;
    setOriginDates([...originDates, day.date]);
    void dispatch(showDate(date));
  }

  function returnToOrigin() {
    setOriginDates(originDates.slice(0, -1));
    if (originDate) void dispatch(showDate(originDate));
  }

  useHardwareBack(originDate !== undefined, returnToOrigin);

  return (
    <>
      <Lectern
        key={`${getReadingPositionKey(text.positionId)}/${day.orderId}/${day.version}`}
        text={text}
        emptyState={<MissingInstructions />}
        hasOpenSheet={footnoteId !== null}
        onLinkPress={(link) =>
          openLink(link, { onFootnotePress: setFootnoteId, onDayLinkPress: followDayLink })
        }
        onBack={originDate ? returnToOrigin : undefined}
      />
      <FootnoteSheet
        day={day}
        footnoteId={footnoteId}
        onFootnoteChange={setFootnoteId}
        onDayLinkPress={followDayLink}
      />
    </>
  );
}
