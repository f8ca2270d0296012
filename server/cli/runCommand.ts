import { CommanderError } from 'commander';
import type { Command } from 'commander';

import { getErrorMessage } from '../getErrorMessage';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** Parses `process.argv` and runs the action. Exits 2 on invalid arguments and 1 when the action throws. */
export async function runCommand(command: Command): Promise<void> {
  try {
    await command.exitOverride().parseAsync();
  } catch (error) {
    if (error instanceof CommanderError) {
      // Commander has already printed the cause, or the help text.
      process.exitCode = error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;
    } else {
      console.error(`error: ${getErrorMessage(error)}`);
      process.exitCode = FAILURE_EXIT_CODE;
    }
  }
}
