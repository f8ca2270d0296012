import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { acquireWakeLock, applySystemAppearance } from '../deviceControls';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

describe('acquireWakeLock', () => {
  let isScreenHeldOn: boolean;

  // Like the Android module, this changes the window's flag only for the first and the last tag.
  beforeEach(() => {
    const tags = new Set<string | undefined>();
    isScreenHeldOn = false;
    jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
      if (tags.size === 0) isScreenHeldOn = true;
      tags.add(tag);
      return Promise.resolve();
    });
    jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
      if (tags.delete(tag) && tags.size === 0) isScreenHeldOn = false;
      return Promise.resolve();
    });
  });

  it('holds the screen on until the last lock is released', () => {
    const releaseFirstLock = acquireWakeLock();
    const releaseSecondLock = acquireWakeLock();
    releaseFirstLock();
    expect(isScreenHeldOn).toBe(true);
    releaseSecondLock();
    expect(isScreenHeldOn).toBe(false);
  });

  it('holds the screen on in a new activity after a release has failed in the destroyed one', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const releaseOldLock = acquireWakeLock();
    isScreenHeldOn = false;
    jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('activity is no longer available'));
    releaseOldLock();

    const releaseNewLock = acquireWakeLock();
    expect(isScreenHeldOn).toBe(true);
    releaseNewLock();
  });
});

it('gives a dark theme light navigation buttons, on Android only', () => {
  applySystemAppearance({ colorScheme: 'dark', backgroundColor: '#0D0906' });
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
    Platform.OS === 'android' ? [['light']] : [],
  );
});
