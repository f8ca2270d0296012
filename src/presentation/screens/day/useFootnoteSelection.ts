import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { OrderedDay } from '../../../core/day/orders';

/** The id of the open footnote. It is cleared when `day` changes, which can renumber the footnotes, and on blur. */
export function useFootnoteSelection(day: OrderedDay) {
  const isFocused = useIsFocused();
  const [footnoteId, setFootnoteId] = useState<string | null>(null);
  const [previousDay, setPreviousDay] = useState(day);
  if (day !== previousDay || (!isFocused && footnoteId !== null)) {
    setPreviousDay(day);
    setFootnoteId(null);
  }
  return [footnoteId, setFootnoteId] as const;
}
