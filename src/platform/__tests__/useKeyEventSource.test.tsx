import { renderHook } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { useKeyEventSource } from '../useKeyEventSource';

jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  const nativeModule = Object.assign(new expo.EventEmitter(), {
    viewCount: 0,
    startListening: (): number => (nativeModule.viewCount += 1),
    stopListening: (): number => (nativeModule.viewCount = Math.max(0, nativeModule.viewCount - 1)),
  });
  return { ...expo, requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule<{ viewCount: number; emit: (name: string, event: object) => void }>(
  'ExpoKeyEvent',
);

it("reports the platform's key code as a DOM code", async () => {
  const { result } = await renderHook(useKeyEventSource);
  const listener = jest.fn();
  const unsubscribe = result.current.subscribe(listener);
  nativeModule.emit('onKeyRelease', { key: Platform.OS === 'ios' ? '78' : '93' });
  unsubscribe();
  expect(listener).toHaveBeenCalledWith({ code: 'PageDown', type: 'release' });
});

it('has one focused view while subscribed and none otherwise', async () => {
  const { result } = await renderHook(useKeyEventSource);
  expect(nativeModule.viewCount).toBe(0);
  const unsubscribe = result.current.subscribe(jest.fn());
  result.current.restoreFocus();
  expect(nativeModule.viewCount).toBe(1);
  unsubscribe();
  expect(nativeModule.viewCount).toBe(0);
});
