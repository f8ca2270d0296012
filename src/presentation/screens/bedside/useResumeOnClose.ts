import { useEffect } from 'react';

import { useDependencies } from '../../hooks/useDependencies';
import { useAppDispatch } from '../../store/hooks';
import { resumeApp } from '../../store/resumeApp';

/** Treats the time on the calling screen as time in the background, so that after a night Day shows the new date. */
export function useResumeOnClose(): void {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useDependencies();
  useEffect(() => {
    const openTimeMs = getCurrentTime().getTime();
    return () => void dispatch(resumeApp(openTimeMs));
  }, [dispatch, getCurrentTime]);
}
