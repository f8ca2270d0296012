import type { WidgetHost } from '../../core/dependencies/widgetHost';
import { refreshWidgets } from '../../domain/widgetRefresh';
import { selectSettings } from './settingsSlice';
import type { AppThunk } from './storeTypes';

/** After a failure the widgets continue with their previous timeline. */
export function updateWidgets(widgetHost: WidgetHost): AppThunk {
  return (_dispatch, getState, { services }) =>
    refreshWidgets(services, widgetHost, selectSettings(getState())).catch(console.error);
}
