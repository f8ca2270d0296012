import { Text } from 'react-native';

import type { DocumentLink } from '../../core/document/documentLink';
import { parseTextRuns } from '../../core/document/parseTextRuns';
import type { TextRun } from '../../core/document/parseTextRuns';
import { SPACE } from '../../core/theme/metrics';
import { AppText } from '../components/AppText';
import { useWindowLayout } from '../hooks/useWindowLayout';

const FONT_SIZE = 17;
const SUPERSCRIPT_FONT_SIZE = 12;

interface FootnoteTextProps {
  html: string;
  onLinkPress: (link: DocumentLink) => void;
}

function getFontFamily({ isBold, isItalic }: TextRun) {
  if (isBold) return '$serifBold';
  return isItalic ? '$serifItalic' : '$serif';
}

/** A footnote's paragraphs as native text. */
export function FootnoteText({ html, onLinkPress }: FootnoteTextProps) {
  const minLineWidth = useWindowLayout().width - 2 * SPACE.lg;

  function renderRun(run: TextRun, index: number) {
    const { link } = run;
    const text = (
      <AppText
        key={index}
        variant="reading"
        baseSize={run.isSuperscript ? SUPERSCRIPT_FONT_SIZE : FONT_SIZE}
        // On a phone, the line height of nested text replaces that of its paragraph.
        lineHeight={undefined}
        minLineWidth={minLineWidth}
        fontFamily={getFontFamily(run)}
        color={link ? '$accent' : '$primaryText'}
        textDecorationLine={link ? 'underline' : 'none'}
      >
        {run.text}
      </AppText>
    );
    if (!link) return text;
    return (
      <Text key={index} role="link" onPress={() => onLinkPress(link)}>
        {text}
      </Text>
    );
  }

  return parseTextRuns(html).map((runs, index) => (
    <AppText key={index} variant="reading" baseSize={FONT_SIZE}>
      {runs.map(renderRun)}
    </AppText>
  ));
}
