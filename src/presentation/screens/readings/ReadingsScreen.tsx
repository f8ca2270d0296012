import type { OrderedDay } from '../../../core/day/orders';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { usePassages } from '../../hooks/usePassages';
import type { ScreenProps } from '../screenProps';
import { ReadingReferences } from './ReadingReferences';
import { ReadingTexts } from './ReadingTexts';
import type { ReadingRequest } from './useReadingSelection';

function RussianReadings({ day, request }: { day: OrderedDay; request: ReadingRequest }) {
  const passages = usePassages(day.readings);
  const statuses = [...passages.resultsByRef.values()].map(({ status }) => status);
  const hasNoTexts = statuses.includes('notBundled') && !statuses.includes('ready');
  if (hasNoTexts || day.readings.length === 0) return <ReadingReferences day={day} />;
  return <ReadingTexts day={day} passages={passages} request={request} />;
}

export function ReadingsScreen({ route }: ScreenProps<'Readings'>) {
  const { day } = useDisplayedDay();
  return day.edition === 'ru' ? (
    <RussianReadings day={day} request={route.params} />
  ) : (
    <ReadingReferences day={day} />
  );
}
