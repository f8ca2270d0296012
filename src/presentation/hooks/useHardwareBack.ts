import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from './useDependencies';

/** While `isEnabled`, Android's Back calls `onBack` instead of navigating. The handler enabled last wins. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const { interceptHardwareBack } = useDependencies();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? interceptHardwareBack(() => handleBack()) : undefined),
    [isEnabled, interceptHardwareBack],
  );
}
