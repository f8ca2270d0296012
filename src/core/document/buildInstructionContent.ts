import type { OrderedDay } from '../day/orders';
import { documentMessages } from '../i18n/messages/documentMessages';
import type { Language } from '../settings/settings';
import type { InstructionContent } from './documentContent';
import { formatSectionTime, formatSectionTitle } from './sectionHeading';

export function buildInstructionContent(
  day: OrderedDay,
  language: Language,
  { hasMarginFootnotes }: { hasMarginFootnotes: boolean },
): InstructionContent {
  return {
    kind: 'instructions',
    edition: day.edition,
    preambleHtml: day.preambleHtml,
    sections: day.sections.map((section) => ({
      title: formatSectionTitle(section, language),
      caption: formatSectionTime(section, day.date, language),
      html: section.html,
    })),
    marginFootnotes: hasMarginFootnotes ? day.footnotes : null,
    footnoteLabel: documentMessages[language].footnote,
  };
}
