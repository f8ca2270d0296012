import type { Section } from '../../../core/day/dayEntry';
import type { DayPart } from '../../../core/document/scrollTarget';
import { formatSectionTitle } from '../../../core/document/sectionHeading';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { ChipBar } from '../../components/ChipBar';
import { useSetting } from '../../hooks/useSetting';

interface SectionChipsProps {
  sections: readonly Section[];
  currentPart: DayPart;
  onSelect: (sectionIndex: number) => void;
}

export function SectionChips({ sections, currentPart, onSelect }: SectionChipsProps) {
  const language = useSetting('language');
  return (
    <ChipBar
      label={dayMessages[language].services}
      titles={sections.map((section) => formatSectionTitle(section, language))}
      selectedIndex={typeof currentPart === 'number' ? currentPart : null}
      onSelect={onSelect}
    />
  );
}
