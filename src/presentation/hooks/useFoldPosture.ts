import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { FoldingFeature } from '../../core/dependencies/foldPosture';
import { getHalfFoldedSplit } from '../../core/layout/halfFoldedSplit';
import type { HalfFoldedSplit } from '../../core/layout/halfFoldedSplit';
import { useDependencies } from './useDependencies';

/** The hinge position while the device is half folded, otherwise null. */
export function useFoldPosture(): HalfFoldedSplit | null {
  const { foldPosture } = useDependencies();
  const { height } = useWindowDimensions();
  const [feature, setFeature] = useState<FoldingFeature | null>(null);
  useEffect(() => foldPosture.subscribe(setFeature), [foldPosture]);
  return useMemo(() => getHalfFoldedSplit(feature, height), [feature, height]);
}
