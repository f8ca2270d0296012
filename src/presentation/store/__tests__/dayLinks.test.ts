import type { AppStore } from '../createAppStore';
import { selectDisplayedDate, selectLinkOrigins } from '../dateSlice';
import { followDayLink, returnFromDayLink } from '../dayLinkThunks';
import { updateSettings } from '../settingsThunks';
import { createDevice, launchStore } from './launchStore';

let store: AppStore;

beforeEach(async () => {
  store = await launchStore(createDevice({ currentTime: '2026-11-22T10:00' }));
  store.dispatch(followDayLink('2026-11-25'));
});

it('returns through two links in reverse order', () => {
  store.dispatch(followDayLink('2026-11-27'));
  store.dispatch(returnFromDayLink());
  expect(selectDisplayedDate(store.getState())).toBe('2026-11-25');
  store.dispatch(returnFromDayLink());
  expect(selectDisplayedDate(store.getState())).toBe('2026-11-22');
});

it('does not record a link to the displayed day', () => {
  store.dispatch(followDayLink('2026-11-25'));
  expect(selectLinkOrigins(store.getState())).toEqual([{ date: '2026-11-22', target: null }]);
});

it('clears the history when the edition changes', async () => {
  await store.dispatch(updateSettings({ edition: 'ro' }));
  expect(selectLinkOrigins(store.getState())).toEqual([]);
});
