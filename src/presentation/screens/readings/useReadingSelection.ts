import { useState } from 'react';

import type { Reading } from '../../../core/day/dayEntry';
import {
  findGroupIndex,
  getReadingGroupId,
  groupReadings,
  listInitiallyExpandedIndexes,
} from '../../../core/scripture/readingGroups';
import type { ReadingGroupId } from '../../../core/scripture/readingGroups';

/** The route's parameters. Each navigation creates a new object, which overrides the user's earlier choices. */
export type ReadingRequest = { reading: Reading } | undefined;

/** Which group of `dayReadings` is shown, and which of its readings are expanded. */
export function useReadingSelection(dayReadings: readonly Reading[], request: ReadingRequest) {
  const [groupChoice, setGroupChoice] = useState<{ request: ReadingRequest; id: ReadingGroupId | null }>({
    request,
    id: null,
  });
  const [expansion, setExpansion] = useState<{
    request: ReadingRequest;
    contentKey: string;
    indexes: number[];
  }>();

  const chosenGroupId = groupChoice.request === request ? groupChoice.id : null;
  const requestedReading = chosenGroupId === null ? request?.reading : undefined;
  const groups = groupReadings(dayReadings, getReadingGroupId);
  const groupIndex = findGroupIndex(
    groups,
    requestedReading ? getReadingGroupId(requestedReading) : chosenGroupId,
  );
  const readings = groups[groupIndex]?.readings ?? [];

  const contentKey = readings.map(({ ref }) => ref).join();
  const expandedIndexes =
    expansion?.contentKey === contentKey && expansion.request === request
      ? expansion.indexes
      : listInitiallyExpandedIndexes(readings, requestedReading?.ref ?? null);

  function toggleReading(index: number) {
    const indexes = expandedIndexes.includes(index)
      ? expandedIndexes.filter((expandedIndex) => expandedIndex !== index)
      : [...expandedIndexes, index];
    setExpansion({ request, contentKey, indexes });
  }

  return {
    groupIds: groups.map(({ id }) => id),
    groupIndex,
    readings,
    /** Changes when other readings are shown. */
    contentKey,
    expandedIndexes,
    selectGroup: (index: number) => setGroupChoice({ request, id: groups[index]?.id ?? null }),
    toggleReading,
  };
}
