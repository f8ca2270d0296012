import { Command } from 'commander';

import { createIntegerParser, parseExistingDirectory, parseNonEmptyArgument } from './cli/options';
import { runCommand } from './cli/runCommand';
import { createDayServer } from './http/createDayServer';

const MAX_PORT = 65_535;

interface ServeOptions {
  rootDir: string;
  port: number;
  host: string;
}

async function serveDays({ rootDir, port, host }: ServeOptions): Promise<void> {
  const server = await createDayServer(rootDir);
  const url = await server.listen({ port, host });
  // Closing lets the responses in progress finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Serving ${rootDir} at ${url}`);
}

void runCommand(
  new Command('serve:days')
    .description('Serve the published manifests and days over HTTP.')
    .requiredOption('--root-dir <directory>', 'the --output-dir of publish:days', parseExistingDirectory)
    .requiredOption('--port <port>', 'TCP port; 0 selects a free one', createIntegerParser(MAX_PORT))
    .option('--host <host>', 'address to listen on', parseNonEmptyArgument, '127.0.0.1')
    .action(serveDays),
);
