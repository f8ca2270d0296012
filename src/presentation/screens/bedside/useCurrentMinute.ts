import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../../core/date/durations';
import { useDependencies } from '../../hooks/useDependencies';

/** The current time, updated at the start of each minute and on returning to the foreground. */
export function useCurrentMinute(): Date {
  const { getCurrentTime } = useDependencies();
  const [time, setTime] = useState(getCurrentTime);

  useEffect(() => {
    const updateTime = () => setTime(getCurrentTime());
    const timer = setTimeout(updateTime, MINUTE_MS - (time.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getCurrentTime, time]);

  return time;
}
