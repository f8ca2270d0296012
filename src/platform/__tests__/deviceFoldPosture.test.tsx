import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { FoldingFeature } from '../../core/dependencies/foldPosture';
import { deviceFoldPosture } from '../deviceFoldPosture';

jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  const nativeModule = process.env.EXPO_OS === 'android' ? new expo.EventEmitter() : null;
  return { ...expo, requireOptionalNativeModule: () => nativeModule };
});

const HINGE: FoldingFeature = {
  state: 'halfOpened',
  orientation: 'horizontal',
  bounds: { left: 0, top: 420, right: 673, bottom: 420 },
};

function changeFeature(feature: FoldingFeature | null): void {
  const nativeModule = requireOptionalNativeModule('FoldPosture') as { emit: (eventName: string) => void };
  Object.assign(nativeModule, { getFeature: () => feature }).emit('onChange');
}

if (Platform.OS === 'ios') {
  it('reports no hinge', () => {
    const listener = jest.fn();
    deviceFoldPosture.subscribe(listener)();
    expect(listener.mock.calls).toEqual([[null]]);
  });
} else {
  beforeEach(() => changeFeature(null));

  it('reports the current hinge and then each change', () => {
    const listener = jest.fn();
    const unsubscribe = deviceFoldPosture.subscribe(listener);
    changeFeature(HINGE);
    unsubscribe();
    expect(listener.mock.calls).toEqual([[null], [HINGE]]);
  });

  it('reports no change after unsubscribing', () => {
    const listener = jest.fn();
    deviceFoldPosture.subscribe(listener)();
    changeFeature(HINGE);
    expect(listener).not.toHaveBeenCalledWith(HINGE);
  });
}
