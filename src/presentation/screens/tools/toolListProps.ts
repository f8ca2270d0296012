export type ToolName =
  | 'Saints'
  | 'Paschalion'
  | 'MySaints'
  | 'NameDays'
  | 'BaptismalName'
  | 'Region'
  | 'Appearance'
  | 'MyChurch'
  | 'Downloads'
  | 'About';

export interface ToolListProps {
  /** The tool in the detail pane; null when there is no such pane. */
  selectedTool: string | null;
  onOpen: (toolName: ToolName) => void;
}

/** The props of the row or tile that opens `toolName`. */
export function getToolLink({ selectedTool, onOpen }: ToolListProps, toolName: ToolName) {
  return { isSelected: selectedTool === toolName, onPress: () => onOpen(toolName) };
}
