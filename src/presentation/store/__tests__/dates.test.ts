import { setUpTimeZone } from '../../../../test/setUpTimeZone';
import { refreshToday, showDate } from '../dayThunks';
import { resumeApp } from '../resumeApp';
import { createDevice, launchStore } from './launchStore';

async function launchAt(currentTime: string) {
  const device = createDevice({ currentTime });
  const store = await launchStore(device);

  /** Sends the app to the background now and returns to it at `time`. */
  async function resumeAt(time: string): Promise<void> {
    const backgroundTimeMs = device.getCurrentTime().getTime();
    device.setCurrentTime(time);
    await store.dispatch(resumeApp(backgroundTimeMs));
  }

  function passMidnight(): void {
    device.setCurrentTime('2026-10-25T00:00');
    store.dispatch(refreshToday());
  }

  return { device, store, resumeAt, passMidnight, getDates: () => store.getState().date };
}

// Bucharest leaves summer time in the night of 2026-10-25.
describe.each([
  ['Europe/Moscow', '+03:00'],
  ['Europe/Bucharest', '+02:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s', (timeZone, winterOffset) => {
  setUpTimeZone(timeZone);

  it.each(['00:30', '23:30'])('today is the local date at %s', async (time) => {
    const { getDates } = await launchAt(`2027-01-07T${time}${winterOffset}`);
    expect(getDates().today).toBe('2027-01-07');
  });

  it('shows the new day after a night in the background', async () => {
    const { resumeAt, getDates } = await launchAt('2026-10-24T22:30');
    await resumeAt('2026-10-25T07:00');
    expect(getDates().displayedDate).toBe('2026-10-25');
  });

  it('retains a selected date after a night in the background', async () => {
    const { store, resumeAt, getDates } = await launchAt('2026-10-24T22:30');
    await store.dispatch(showDate('2026-11-04'));
    await resumeAt('2026-10-25T07:00');
    expect(getDates()).toMatchObject({ today: '2026-10-25', displayedDate: '2026-11-04' });
  });

  it('changes only today at midnight in the foreground', async () => {
    const { passMidnight, getDates } = await launchAt('2026-10-24T23:30');
    passMidnight();
    expect(getDates()).toMatchObject({ today: '2026-10-25', displayedDate: '2026-10-24' });
  });

  it('retains the day when the phone is locked briefly across midnight', async () => {
    const { resumeAt, getDates } = await launchAt('2026-10-24T23:55');
    await resumeAt('2026-10-25T00:10');
    expect(getDates()).toMatchObject({ today: '2026-10-25', displayedDate: '2026-10-24' });
  });

  it('shows the new day on the morning after a midnight service', async () => {
    const { passMidnight, resumeAt, getDates } = await launchAt('2026-10-24T23:30');
    passMidnight();
    await resumeAt('2026-10-25T09:00');
    expect(getDates().displayedDate).toBe('2026-10-25');
  });
});

it('follows today again once a selected date has been shown as today', async () => {
  const { store, resumeAt, getDates } = await launchAt('2026-10-24T18:00');
  await store.dispatch(showDate('2026-10-25'));
  await resumeAt('2026-10-25T09:00');
  await resumeAt('2026-10-26T09:00');
  expect(getDates().displayedDate).toBe('2026-10-26');
});

it('follows today again when a selected date has passed in the background', async () => {
  const { store, resumeAt, getDates } = await launchAt('2026-10-24T18:00');
  await store.dispatch(showDate('2026-10-25'));
  await resumeAt('2026-10-31T17:00');
  expect(getDates().displayedDate).toBe('2026-10-31');
});

it('retains a selected past date after a night in the background', async () => {
  const { store, resumeAt, getDates } = await launchAt('2026-10-24T22:30');
  await store.dispatch(showDate('2026-10-23'));
  await resumeAt('2026-10-25T07:00');
  expect(getDates().displayedDate).toBe('2026-10-23');
});

it('ignores a date that does not exist', async () => {
  const { store, getDates } = await launchAt('2026-10-24T18:00');
  await store.dispatch(showDate('2026-02-30'));
  expect(getDates().displayedDate).toBe('2026-10-24');
});

describe('returning to the foreground', () => {
  it.each([
    ['10:14', []],
    ['10:15', ['ru/manifest']],
  ])('at %s, after a sync at 10:00, requests %j', async (time, expectedRequests) => {
    const { device, resumeAt } = await launchAt('2026-11-22T10:00');
    device.takeRequests();
    await resumeAt(`2026-11-22T${time}`);
    expect(device.takeRequests()).toEqual(expectedRequests);
  });

  it('syncs at once after a failed sync', async () => {
    const device = createDevice();
    device.setOffline(true);
    const store = await launchStore(device);
    device.setOffline(false);
    await store.dispatch(resumeApp(device.getCurrentTime().getTime()));
    expect(device.takeRequests()).toContain('ru/manifest');
  });
});
