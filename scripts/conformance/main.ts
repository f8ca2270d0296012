import path from 'node:path';

import { loadModules } from '../loadModules';
import { hasReferenceData, REFERENCE_DATA_DIRECTORY } from '../referenceData';
import { formatScore, isPassingScore } from './score';
import type { ConformanceCheck } from './score';

/** Usage: `check:conformance [--verbose] [check name…]`. Returns the exit status. */
async function runChecks(commandArguments: string[]): Promise<number> {
  if (!hasReferenceData()) {
    console.error(`reference data not found in ${REFERENCE_DATA_DIRECTORY}; set REFERENCE_DATA_DIR`);
    return 2;
  }
  const isVerbose = commandArguments.includes('--verbose');
  const checkNames = commandArguments.filter((argument) => argument !== '--verbose');

  let failureCount = 0;
  for (const [name, runCheck] of loadModules<ConformanceCheck>(path.join(__dirname, 'checks'), checkNames)) {
    console.log(`\n${name}`);
    for (const score of await runCheck()) {
      const isPassing = isPassingScore(score);
      if (!isPassing) failureCount += 1;
      const differences = isVerbose || !isPassing ? (score.differences ?? []) : [];
      console.log(formatScore(score));
      for (const line of [...(score.notes ?? []), ...differences]) console.log(`       ${line}`);
    }
  }
  console.log(`\nScores below their threshold: ${failureCount}`);
  return failureCount > 0 ? 1 : 0;
}

void runChecks(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
