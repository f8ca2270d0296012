import { types } from 'node:util';

/** The message of `error`, followed by the messages of its `cause` chain. */
export function getErrorMessage(error: unknown): string {
  if (!types.isNativeError(error)) return String(error);
  const causeMessage = error.cause === undefined ? '' : getErrorMessage(error.cause);
  return error.message.includes(causeMessage) ? error.message : `${error.message}: ${causeMessage}`;
}
