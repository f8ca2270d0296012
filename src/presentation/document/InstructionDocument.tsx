import { memo, useMemo, useState } from 'react';

import type { OrderedDay } from '../../core/day/orders';
import { buildInstructionContent } from '../../core/document/buildInstructionContent';
import type { DocumentLayout } from '../../core/document/documentLayout';
import { documentMessages } from '../../core/i18n/messages/documentMessages';
import { TEXT_STYLES } from '../../core/theme/typography';
import { useSetting } from '../hooks/useSetting';
import { DocumentFrame } from './DocumentFrame';
import { openLink } from './openLink';
import type { LinkHandlers } from './openLink';

/** Until the text is measured, this height keeps whatever follows the document out of view. */
const INITIAL_HEIGHT = 1200;

interface InstructionDocumentProps extends LinkHandlers {
  day: OrderedDay;
  hasMarginFootnotes: boolean;
  /** Called after each reflow of the current `day`, together with the change of this view's height. */
  onLayoutChange: (layout: DocumentLayout) => void;
  onRenderError?: () => void;
}

/** A day's instructions at their full height, for use inside a scroll view. */
export const InstructionDocument = memo(function InstructionDocument({
  day,
  hasMarginFootnotes,
  onLayoutChange,
  onRenderError,
  ...linkHandlers
}: InstructionDocumentProps) {
  const language = useSetting('language');
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const content = useMemo(
    () => buildInstructionContent(day, language, { hasMarginFootnotes }),
    [day, language, hasMarginFootnotes],
  );

  return (
    <DocumentFrame
      mode="flow"
      size={{ height }}
      content={content}
      baseFontSize={TEXT_STYLES.reading.fontSize}
      accessibilityLabel={documentMessages[language].instructions}
      onLayoutReport={({ layout }) => {
        setHeight(layout.height);
        onLayoutChange(layout);
      }}
      onRenderError={onRenderError}
      onInput={(input) => {
        if (input.type === 'link') openLink(input.link, linkHandlers);
      }}
    />
  );
});
