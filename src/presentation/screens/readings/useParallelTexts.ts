import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** At 100% text size. An unfolded foldable phone is just wide enough. */
const MIN_PARALLEL_CONTENT_WIDTH = 560;

/** True when the Slavonic and Russian texts fit side by side. */
export function useParallelTexts(): boolean {
  return useWindowLayout().contentWidth >= MIN_PARALLEL_CONTENT_WIDTH * useInterfaceScale();
}
