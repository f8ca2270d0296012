/** Registers hooks that stop `Date` at `now` in each test. Timers stay real, because the tests perform I/O. */
export function setUpFakeDate(now: Date): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now,
      doNotFake: ['nextTick', 'queueMicrotask', 'performance', 'setImmediate', 'setTimeout', 'clearTimeout'],
    });
  });
  afterEach(() => jest.useRealTimers());
}
