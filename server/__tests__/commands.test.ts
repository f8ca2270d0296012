import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createReplyFixture } from '../../test/server/fakeReplySource';
import { setUpStubSource } from '../../test/server/stubSource';
import { setUpTemporaryOutput } from '../../test/server/temporaryOutput';

const output = setUpTemporaryOutput();
const source = setUpStubSource();

function startCommand(scriptName: string, commandArguments: string[]) {
  return spawn(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, '..', scriptName),
    ...commandArguments,
  ]);
}

async function waitForExit(child: ReturnType<typeof startCommand>) {
  const [stderr] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode: child.exitCode, stderr };
}

function startPublisher(flags: string) {
  const commonArguments = ['--output-dir', output.outputDirectory, '--source-url', source.url];
  return startCommand('publishDays.ts', [
    ...commonArguments,
    '--request-interval-ms',
    '0',
    ...flags.split(' '),
  ]);
}

describe('publish:days', () => {
  beforeEach(() => {
    source.handleRequest = (response) => response.end(JSON.stringify(createReplyFixture('2026-11-22')));
  });

  it('exits 0 after publishing a range', async () => {
    const result = await waitForExit(startPublisher('--edition ru --from 2026-11-22 --to 2026-11-22'));
    expect(result).toEqual({ exitCode: 0, stderr: '' });
    expect(output.listDates()).toEqual(['2026-11-22']);
  });

  it('exits 1 and names the failed date, after publishing the others', async () => {
    const result = await waitForExit(startPublisher('--edition ru --from 2026-11-21 --to 2026-11-22'));
    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('ru: 2026-11-21');
    expect(output.listDates()).toEqual(['2026-11-22']);
  });

  it('publishes the rest of a range whose first three dates have status 500', async () => {
    const sendReply = source.handleRequest;
    source.handleRequest = (response, requestPath) => {
      if (requestPath === '/v1/events/2026-11-09') sendReply(response, requestPath);
      else response.writeHead(500).end();
    };
    await waitForExit(startPublisher('--edition ru --from 2026-11-19 --to 2026-11-22'));
    expect(output.listDates()).toEqual(['2026-11-22']);
  });

  it('stops after three dates when the source is unavailable', async () => {
    source.handleRequest = (response) => response.destroy();
    const result = await waitForExit(startPublisher('--edition ru'));
    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('error: official source is unavailable: 3 consecutive dates failed');
  });

  it('repairs the manifest after the previous publisher was killed', async () => {
    const flags = '--edition ru --from 2026-11-22 --to 2026-11-23';
    const killedPublisher = startPublisher(flags);
    const sendReply = source.handleRequest;
    source.handleRequest = (response, requestPath) => {
      if (requestPath === '/v1/events/2026-11-09') sendReply(response, requestPath);
      else killedPublisher.kill('SIGKILL');
    };
    await waitForExit(killedPublisher);

    source.handleRequest = (response) => response.writeHead(404).end();
    await waitForExit(startPublisher(flags));
    expect(output.readManifest().lastDate).toBe('2026-11-22');
  });

  it.each([
    ['--edition en', 'Allowed choices are ru, ro'],
    ['--edition ru --from 2026-02-30 --to 2026-03-01', 'existing civil date as YYYY-MM-DD'],
    ['--edition ru --from 2026-03-01', '--from and --to must be given together'],
    ['--edition ru --from 2026-03-02 --to 2026-03-01', 'must not be later than --to 2026-03-01'],
    ['--edition ru --from 1026-03-01 --to 2026-03-01', '--from must be 2009-01-01 or later'],
    ['--edition ru --request-interval-ms 1s', 'Expected an integer'],
    ['--edition ru --source-url not-a-url', 'Expected an http or https URL'],
    ['--edition ru --import-dir missing-directory', 'Expected an existing directory'],
    ['--edition ru --import-dir package.json/pages', 'Expected an existing directory'],
    ['--edition ro --watch', 'require --edition ru'],
  ])('exits 2 on %s', async (flags, expectedMessage) => {
    const result = await waitForExit(startPublisher(flags));
    expect(result.stderr).toContain(expectedMessage);
    expect(result.exitCode).toBe(2);
  });
});

describe('serve:days', () => {
  it('prints its URL and nothing about a request', async () => {
    const server = startCommand('serveDays.ts', ['--root-dir', output.outputDirectory, '--port', '0']);
    const exit = waitForExit(server);
    const outputChunks: string[] = [];
    server.stdout.on('data', (chunk) => outputChunks.push(String(chunk)));
    try {
      await once(server.stdout, 'data');
      const response = await fetch(`${outputChunks.join('').match(/http:\S+/)?.[0]}/v1/ping`);
      expect(await response.json()).toEqual({ ok: true });
    } finally {
      server.kill('SIGTERM');
    }
    expect(await exit).toEqual({ exitCode: 0, stderr: '' });
    expect(outputChunks).toHaveLength(1);
  });

  it('exits 1 when the port is in use', async () => {
    const flags = ['--root-dir', output.outputDirectory, '--port', new URL(source.url).port];
    const result = await waitForExit(startCommand('serveDays.ts', flags));
    expect(result.stderr).toContain('address already in use');
    expect(result.exitCode).toBe(1);
  });

  it('exits 2 when the port is out of range', async () => {
    const result = await waitForExit(startCommand('serveDays.ts', ['--root-dir', '.', '--port', '70000']));
    expect(result.stderr).toContain('Expected an integer from 0 to 65535');
    expect(result.exitCode).toBe(2);
  });
});
