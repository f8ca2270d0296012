import type { Section } from '../../../core/day/dayEntry';
import type { DayPart } from '../../../core/document/scrollTarget';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { ChipBar } from '../../components/ChipBar';
import { useSetting } from '../../hooks/useSetting';

interface SectionChipsProps {
  sections: readonly Section[];
  currentPart: DayPart;
  onSelect: (sectionIndex: number) => void;
}

/** A chip for each service. Services that share a section are highlighted together. */
export function SectionChips({ sections, currentPart, onSelect }: SectionChipsProps) {
  const language = useSetting('language');
  const chips = sections.flatMap(({ kinds }, sectionIndex) =>
    kinds.map((kind) => ({ title: liturgyMessages[language].services[kind], sectionIndex })),
  );
  const selectedChips = chips.filter(({ sectionIndex }) => sectionIndex === currentPart);
  return (
    <ChipBar
      label={dayMessages[language].services}
      titles={chips.map(({ title }) => title)}
      selectedIndex={selectedChips[0] ? chips.indexOf(selectedChips[0]) : null}
      selectedCount={selectedChips.length}
      onSelect={(chipIndex) => onSelect(chips[chipIndex]?.sectionIndex ?? 0)}
    />
  );
}
