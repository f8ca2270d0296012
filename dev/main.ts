import { execSync } from 'node:child_process';

import { Command } from 'commander';
import { lanNetwork } from 'lan-network';

import { hasReferenceData } from '../scripts/referenceData';
import { ensureScriptureAssets } from '../scripts/scripture/buildScripture';
import { runCommand } from '../server/cli/runCommand';
import { getErrorMessage } from '../server/getErrorMessage';
import { assertPortAvailable } from './assertPortAvailable';
import { DEV_PORTS } from './ports';
import { runMetroServers } from './runMetroServers';
import { startBackend } from './startBackend';

const BACKEND_PORT_NAMES = ['europe', 'russia', 'scripture'] as const;
const METRO_PORT_NAMES = ['metro', 'preview'] as const;

interface DevelopmentOptions {
  lan?: boolean;
  backendOnly?: boolean;
}

async function buildAppAssets(): Promise<void> {
  await ensureScriptureAssets().catch((error: unknown) => {
    console.warn(`${getErrorMessage(error)}\nContinuing without Scripture: readings show references only.`);
  });
  execSync('npm run --silent build:generated', { stdio: 'inherit' });
}

function printBackendUrls(hostname: string, officialApiUrl: string): void {
  const content = hasReferenceData() ? 'reference days and samples' : 'samples only; no reference data found';
  console.log(`
Fake official API  ${officialApiUrl} (${content})
Europe server      http://${hostname}:${DEV_PORTS.europe}/v1/ru/manifest
Russia server      http://${hostname}:${DEV_PORTS.russia}/v1/ru/manifest`);
}

function printAppUrls(hostname: string): void {
  console.log(`Development build  http://${hostname}:${DEV_PORTS.metro}
Browser preview    http://${hostname}:${DEV_PORTS.preview}
                   optional parameters: ?now=2026-11-22T09:00&locale=ro&offline=1

Press Ctrl-C to stop.
`);
}

async function startDevelopment({ lan = false, backendOnly = false }: DevelopmentOptions): Promise<void> {
  const bindAddress = lan ? '0.0.0.0' : '127.0.0.1';
  const hostname = lan ? (await lanNetwork()).address : bindAddress;
  for (const name of [...BACKEND_PORT_NAMES, ...(backendOnly ? [] : METRO_PORT_NAMES)]) {
    await assertPortAvailable(name, bindAddress, DEV_PORTS[name]);
  }

  if (!backendOnly) await buildAppAssets();
  const backend = await startBackend(bindAddress);
  printBackendUrls(hostname, backend.officialApiUrl);
  if (backendOnly) return;

  printAppUrls(hostname);
  await runMetroServers(hostname, lan).finally(backend.closeServers);
}

void runCommand(
  new Command('dev')
    .description('Publish sample days, then start both servers, Metro and the browser preview.')
    .option('--lan', 'listen on all interfaces, for a phone on the same network')
    .option('--backend-only', 'start the servers without Metro and the preview')
    .action(startDevelopment),
);
