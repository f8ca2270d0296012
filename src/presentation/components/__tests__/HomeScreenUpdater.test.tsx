import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import { renderWithProviders } from '../../document/__tests__/renderWithProviders';
import type { WidgetTimeline } from '../../../core/widget/widgetTimeline';
import { dayDownloaded } from '../../store/cacheActions';
import type { AppStore } from '../../store/createAppStore';
import { settingsChanged } from '../../store/settingsSlice';
import { HomeScreenUpdater } from '../HomeScreenUpdater';

const showTimeline = jest.fn<void, [WidgetTimeline]>();
const setShortcuts = jest.fn();
const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
let store: AppStore;

function getShownContent() {
  return showTimeline.mock.lastCall?.[0].standard[0].content;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  store = await renderWithProviders(<HomeScreenUpdater />, {
    widgetHost: { timelineDayCount: 1, showTimeline },
    setShortcuts,
  });
  await act(() => store.dispatch(settingsChanged({ welcomeDone: true })));
});

afterEach(() => jest.useRealTimers());

it('updates the widgets after start-up, not during it', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  expect(showTimeline).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getShownContent()?.url).toBe('canonarch://day/2026-11-22');
});

describe('after start-up', () => {
  beforeEach(async () => {
    await jest.advanceTimersByTimeAsync(2000);
    showTimeline.mockClear();
  });

  it('updates the widgets once for the days of one sync', async () => {
    for (const date of ['2026-11-22', '2026-11-23', '2026-11-24']) {
      await act(() => store.dispatch(dayDownloaded(createDayFixture({ date }))));
    }
    await jest.advanceTimersByTimeAsync(2000);
    expect(showTimeline).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ language: 'ro' }, { relativeDay: 'Astăzi' }],
    [{ edition: 'ro' }, { dateLine: 'Сегодня · 22 ноября' }],
    [{ theme: 'church' }, { palette: { cardBackground: '#18110A' } }],
  ] as const)('updates the widgets for the setting %j', async (changes, expectedContent) => {
    await act(() => store.dispatch(settingsChanged(changes)));
    await jest.advanceTimersByTimeAsync(2000);
    expect(getShownContent()).toMatchObject(expectedContent);
  });

  it('runs a pending update at once when the user leaves the app', async () => {
    await act(() => store.dispatch(settingsChanged({ language: 'ro' })));
    addAppStateListener.mock.lastCall?.[1]('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(getShownContent()?.relativeDay).toBe('Astăzi');
  });

  it('names the shortcuts in the interface language', async () => {
    await act(() => store.dispatch(settingsChanged({ language: 'ro' })));
    expect(setShortcuts.mock.lastCall).toMatchObject([
      [{ title: 'Astăzi' }, { title: 'Mâine' }, { title: 'Calendar' }, { title: 'Citirile zilei' }],
    ]);
  });
});
