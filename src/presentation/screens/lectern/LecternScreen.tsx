import type { ScreenProps } from '../screenProps';
import { InstructionLectern } from './InstructionLectern';
import { ReadAloudLectern } from './ReadAloudLectern';

export function LecternScreen({ route }: ScreenProps<'Lectern'>) {
  return route.params ? <ReadAloudLectern reading={route.params.reading} /> : <InstructionLectern />;
}
