import { FakeDayApi } from '../../../test/fakes/FakeDayApi';
import type { ServerId } from '../../core/settings/settings';
import { createServerPool } from '../serverPool';

/** Russia is the faster server. */
function createPool() {
  const europe = new FakeDayApi();
  const russia = new FakeDayApi();
  europe.delayMs = 200;
  russia.delayMs = 50;
  const activeServers: (ServerId | null)[] = [];
  const pool = createServerPool({ europe, russia }, (serverId) => activeServers.push(serverId));

  async function requestManifest() {
    const reply = pool.sendRequest((api) => api.manifest('ru'));
    await jest.runAllTimersAsync();
    return reply;
  }

  return { europe, russia, pool, activeServers, requestManifest };
}

jest.useFakeTimers();

it('uses the server with the lowest latency', async () => {
  const { activeServers, requestManifest } = createPool();
  await requestManifest();
  expect(activeServers).toEqual(['russia']);
});

it('pings once for several requests', async () => {
  const { russia, requestManifest } = createPool();
  await requestManifest();
  await requestManifest();
  expect(russia.requests).toEqual(['ping', 'ru/manifest', 'ru/manifest']);
});

it('fails over and stays with the server that answered', async () => {
  const { russia, activeServers, requestManifest } = createPool();
  await requestManifest();
  russia.isFailing = true;
  await requestManifest();
  russia.isFailing = false;
  await requestManifest();
  expect(activeServers).toEqual(['russia', 'europe', 'europe']);
});

it('reports no server while both fail, then recovers', async () => {
  const { europe, russia, activeServers, requestManifest } = createPool();
  europe.isFailing = true;
  russia.isFailing = true;
  await requestManifest();
  europe.isFailing = false;
  await requestManifest();
  expect(activeServers).toEqual([null, 'europe']);
});

it('contacts only the selected server, even when it fails', async () => {
  const { europe, russia, pool, requestManifest } = createPool();
  pool.setServerChoice('europe');
  europe.isFailing = true;
  expect(await requestManifest()).toBeNull();
  expect(russia.requests).toEqual([]);
});

it('repeats a failed request on a server that was selected meanwhile', async () => {
  const { europe, pool, activeServers, requestManifest } = createPool();
  pool.setServerChoice('europe');
  europe.isFailing = true;
  europe.interceptRequest = () => pool.setServerChoice('russia');
  await requestManifest();
  expect(activeServers).toEqual(['russia']);
});
