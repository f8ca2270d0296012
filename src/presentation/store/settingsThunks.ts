import type { ServerId, Settings } from '../../core/settings/settings';
import { linkOriginsChanged } from './dateSlice';
import { serverStatusChanged } from './serverSlice';
import { selectSettings, settingsChanged } from './settingsSlice';
import type { AppThunk } from './storeTypes';
import { resetDownloads, syncDays } from './syncThunks';

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const settings = await services.settings.load();
    services.setServerChoice(settings.server);
    dispatch(settingsChanged(settings));
  };
}

/** Pings the selected servers, which updates the server status. */
export function checkServers(): AppThunk {
  return (_dispatch, _getState, { services }) => services.checkServers();
}

/** Applies `changes` at once. Resolves when they are written, without waiting for the network. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { services }) => {
    const previous = selectSettings(getState());
    dispatch(settingsChanged(changes));
    const { edition, server, activeServer, welcomeDone } = selectSettings(getState());

    if (server !== previous.server) {
      services.setServerChoice(server);
      dispatch(serverStatusChanged('unknown'));
      if (welcomeDone) void dispatch(checkServers());
    }
    if (edition !== previous.edition) {
      dispatch(resetDownloads());
      dispatch(linkOriginsChanged([]));
    }
    if (edition !== previous.edition || server !== previous.server || welcomeDone !== previous.welcomeDone) {
      void dispatch(syncDays());
    }
    return services.settings.saveChanges({ ...changes, activeServer });
  };
}

/** `activeServer` is written with the user's next change, so that a request never causes a failed save. */
export function recordActiveServer(activeServer: ServerId | null): AppThunk<void> {
  return (dispatch) => {
    dispatch(serverStatusChanged(activeServer ?? 'unreachable'));
    dispatch(settingsChanged({ activeServer }));
  };
}
