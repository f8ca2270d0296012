import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { setItems } from 'expo-quick-actions';
import { defineTask } from 'expo-task-manager';
import type { ComponentType } from 'react';
import { Linking } from 'react-native';

import '../../../index';
import { incomingLinkModule } from '../../../modules/incoming-link/incomingLinkModule';
import { documentFileStore } from '../documentFileStore';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { serverUrls: { europe: 'https://europe.example', russia: 'https://russia.example' } },
  },
}));
jest.mock('expo-key-event', () => ({ useKeyEventListener: () => ({}) }));
jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(() => Promise.resolve()),
  addListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../../modules/incoming-link/incomingLinkModule', () => ({
  incomingLinkModule: { takePendingUrl: jest.fn(() => Promise.resolve(null)) },
}));
jest.mock('../../../modules/widget-alarm/widgetAlarmModule', () => ({}));
jest.mock('../bundledAssetReader', () => ({ bundledAssetReader: { readBase64: () => Promise.resolve('') } }));
jest.mock('../documentFileStore', () => {
  const { FakeFileStore } = jest.requireActual<typeof import('../../../test/fakes/FakeFileStore')>(
    '../../../test/fakes/FakeFileStore',
  );
  return { documentFileStore: new FakeFileStore() };
});

const [[Root]] = jest.mocked(registerRootComponent).mock.calls as [[ComponentType]];
const WAIT_OPTIONS = { timeout: 30_000 };

function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true }, WAIT_OPTIONS);
}

beforeAll(async () => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await documentFileStore.writeText(
    'settings.json',
    JSON.stringify({ schemaVersion: 1, data: { language: 'ru', welcomeDone: true } }),
  );
});

it('schedules the background task that it has defined', async () => {
  await render(<Root />);
  await findSelectedTab('День');
  expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall?.[0], {
    minimumInterval: 360,
  });
});

it('gives the system four localised shortcuts whose ids are links', async () => {
  await render(<Root />);
  await findSelectedTab('День');
  expect(jest.mocked(setItems).mock.lastCall?.[0]).toMatchObject([
    { title: 'Сегодня', id: 'canonarch://day/today' },
    { title: 'Завтра', id: 'canonarch://day/tomorrow' },
    { title: 'Календарь', id: 'canonarch://calendar' },
    { title: 'Чтения дня', id: 'canonarch://readings' },
  ]);
});

it('opens the link that the native module held at launch', async () => {
  jest.mocked(incomingLinkModule.takePendingUrl).mockResolvedValueOnce('canonarch://calendar');
  await render(<Root />);
  expect(await findSelectedTab('Календарь')).toBeOnTheScreen();
});

it('opens the link that a url event announces', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  await render(<Root />);
  await findSelectedTab('День');

  jest.mocked(incomingLinkModule.takePendingUrl).mockResolvedValueOnce('canonarch://calendar');
  await act(() => addEventListener.mock.lastCall?.[1]({ url: 'canonarch://calendar' }));
  expect(await findSelectedTab('Календарь')).toBeOnTheScreen();
});

it('does not evaluate the interface until it is shown', () => {
  const evaluateInterface = jest.fn();
  jest.resetModules();
  for (const name of ['tamagui', 'react-redux', '@react-navigation/native'])
    jest.doMock(name, evaluateInterface);
  require('../../../index');
  expect(evaluateInterface).not.toHaveBeenCalled();
});
