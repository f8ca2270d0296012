import { useInterfaceScale } from './useInterfaceScale';
import { useWindowLayout } from './useWindowLayout';

/** At 100% text. */
const MIN_DECORATED_WINDOW_WIDTH = 270;

/** True for large text in a narrow window, where decorative icons yield their width to the text. */
export function useHasShortLines(): boolean {
  return useWindowLayout().width < MIN_DECORATED_WINDOW_WIDTH * useInterfaceScale();
}
