import type { InstructionContent } from '../../../core/document/documentContent';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useMessages } from '../../hooks/useMessages';

const PREAMBLE_INDEX = -1;

interface SectionSheetProps {
  isOpen: boolean;
  content: InstructionContent;
  sectionIndex: number;
  onSelect: (sectionIndex: number) => void;
  onClose: () => void;
}

export function SectionSheet({ isOpen, content, sectionIndex, onSelect, onClose }: SectionSheetProps) {
  const messages = useMessages(lecternMessages);

  function renderRow(index: number, title: string, summary?: string) {
    const selectSection = () => {
      onSelect(index);
      onClose();
    };
    return (
      <ListRow
        key={index}
        title={title}
        summary={summary}
        isSelected={index === sectionIndex}
        onPress={selectSection}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} title={messages.jumpToSection} onClose={onClose}>
      <RowGroup>
        {content.preambleHtml !== null && renderRow(PREAMBLE_INDEX, messages.beginning)}
        {content.sections.map(({ title, caption }, index) => renderRow(index, title, caption))}
      </RowGroup>
    </Sheet>
  );
}
