import { Command } from 'commander';

import { runCommand } from '../../server/cli/runCommand';
import { SCRIPTURE_ASSET_DIRECTORY } from './assetManifest';
import { buildScriptureAssets } from './buildScripture';

void runCommand(
  new Command('build:scripture')
    .description('Build the Scripture assets from REFERENCE_DATA_DIR, or else from the pinned URLs.')
    .action(async () => {
      await buildScriptureAssets();
      console.log(`Wrote the Scripture assets to ${SCRIPTURE_ASSET_DIRECTORY}`);
    }),
);
