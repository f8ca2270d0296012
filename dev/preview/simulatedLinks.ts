import type { AppDependencies } from '../../src/core/dependencies/appDependencies';

/** `launchUrl` stands in for a cold start, and the window event `open-link`, with a URL as `detail`, for a warm one. */
export function createSimulatedLinks(launchUrl: string | null): AppDependencies['subscribeToLinks'] {
  let pendingUrl = launchUrl;
  return (listener) => {
    if (pendingUrl !== null) listener(pendingUrl);
    pendingUrl = null;
    const handleEvent = (event: Event) => listener((event as CustomEvent<string>).detail);
    window.addEventListener('open-link', handleEvent);
    return () => window.removeEventListener('open-link', handleEvent);
  };
}
