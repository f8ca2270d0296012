import path from 'node:path';

import concurrently from 'concurrently';

import { DEV_PORTS } from './ports';

/** Runs Metro for the development build and for the browser preview, until Ctrl-C or until one of them exits. */
export async function runMetroServers(hostname: string, isLan: boolean): Promise<void> {
  const hostFlag = isLan ? '--lan' : '--localhost';
  const env = {
    APP_VARIANT: 'development',
    CANONARCH_EUROPE_URL: `http://${hostname}:${DEV_PORTS.europe}`,
    CANONARCH_RUSSIA_URL: `http://${hostname}:${DEV_PORTS.russia}`,
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
  const commands = [
    {
      name: 'phone',
      command: `expo start --dev-client ${hostFlag} --port ${DEV_PORTS.metro}`,
      cwd: path.join(__dirname, '..'),
      env,
    },
    {
      name: 'preview',
      command: `expo start --web ${hostFlag} --port ${DEV_PORTS.preview}`,
      cwd: __dirname,
      env,
    },
  ];
  await concurrently(commands, { prefix: 'name', killOthersOn: ['failure', 'success'] }).result.catch(() => {
    throw new Error('a Metro server stopped; its output is above');
  });
}
