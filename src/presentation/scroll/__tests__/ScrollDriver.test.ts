import { ScrollDriver } from '../ScrollDriver';

const MAX_OFFSET = 20_000;
const scrollTo = jest.fn();
let driver: ScrollDriver;

beforeEach(() => {
  jest.useFakeTimers();
  driver = new ScrollDriver();
  driver.attach({ scrollTo });
  driver.scrollTo(5000);
  scrollTo.mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('ScrollDriver, after a command to scroll to 5000', () => {
  it('does not attribute the resulting event to the user, although it is rounded', () => {
    expect(driver.recordScroll(4999.6, MAX_OFFSET)).toBe(false);
  });

  it('attributes the following event to the user', () => {
    driver.recordScroll(5000, MAX_OFFSET);
    expect(driver.recordScroll(5010, MAX_OFFSET)).toBe(true);
  });

  it('ignores a momentum event that was sent before the command ran', () => {
    expect(driver.recordScroll(700, MAX_OFFSET)).toBe(false);
  });

  it('ignores a clamp to shorter content', () => {
    driver.recordScroll(5000, MAX_OFFSET);
    expect(driver.recordScroll(3000, 3000)).toBe(false);
  });

  it('repeats the command if it ran before the content had grown', () => {
    driver.recordScroll(900, 900);
    jest.advanceTimersByTime(50);
    expect(scrollTo).toHaveBeenCalledWith({ y: 5000, animated: false });
  });

  it('does not repeat a confirmed command', () => {
    driver.recordScroll(5000, MAX_OFFSET);
    jest.runAllTimers();
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('stops repeating when the user scrolls', () => {
    driver.recordScroll(900, 900);
    driver.recordScroll(850, 900);
    jest.runAllTimers();
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('attributes events to the user once a drag has cancelled the command', () => {
    driver.cancelCommand();
    expect(driver.recordScroll(700, MAX_OFFSET)).toBe(true);
  });

  it('attributes events to the user again if the command is never confirmed', () => {
    jest.runAllTimers();
    expect(driver.recordScroll(700, MAX_OFFSET)).toBe(true);
  });
});
