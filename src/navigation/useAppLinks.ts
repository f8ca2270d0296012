import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { resolveLink } from '../core/links/appLink';
import { useDependencies } from '../presentation/hooks/useDependencies';
import { refreshToday, showDate } from '../presentation/store/dayThunks';
import { useAppDispatch } from '../presentation/store/hooks';
import type { RootStackParamList } from './routes';

/**
 * Opens each link once. While the tabs do not exist, at launch and during Welcome, the latest link waits.
 * Call the returned function when the navigator is ready and after each change of its state.
 */
export function useAppLinks(navigation: NavigationContainerRef<RootStackParamList>): () => void {
  const dispatch = useAppDispatch();
  const { subscribeToLinks } = useDependencies();
  const pendingUrlRef = useRef<string | null>(null);

  const openPendingLink = useCallback(() => {
    const url = pendingUrlRef.current;
    if (url === null || !navigation.isReady() || !navigation.getRootState()?.routeNames.includes('Tabs'))
      return;
    pendingUrlRef.current = null;
    const { tab, date } = resolveLink(url, dispatch(refreshToday()));
    void dispatch(showDate(date));
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
  }, [dispatch, navigation]);

  useEffect(
    () =>
      subscribeToLinks((url) => {
        pendingUrlRef.current = url;
        openPendingLink();
      }),
    [subscribeToLinks, openPendingLink],
  );

  return openPendingLink;
}
