import { HTTPError } from 'ky';

import type { IsoDate } from '../../src/core/date/isoDate';
import { getErrorMessage } from '../getErrorMessage';
import { InvalidReplyError } from './officialReply';
import type { OfficialReply } from './officialReply';

/** Resolves to null when the source has not published the civil `date`. */
export type FetchReply = (date: IsoDate) => Promise<OfficialReply | null>;

/** The whole source is failing, so requesting further dates is useless. */
export class SourceUnavailableError extends Error {
  constructor(reason: string) {
    super(`official source is unavailable: ${reason}`);
  }
}

const MAX_NETWORK_FAILURE_COUNT = 3;
/** Higher, because an error status or an invalid reply can concern a few days only. */
const MAX_FAILURE_COUNT = 10;

function isNetworkFailure(error: unknown): boolean {
  return !(error instanceof HTTPError || error instanceof InvalidReplyError);
}

function hasReachedFailureLimit(errors: unknown[]): boolean {
  return (
    errors.filter(isNetworkFailure).length >= MAX_NETWORK_FAILURE_COUNT || errors.length >= MAX_FAILURE_COUNT
  );
}

/**
 * Throws `SourceUnavailableError` after consecutive dates fail. It first requests the last date that succeeded
 * again, so that a series of broken days on a working source does not block the dates after them.
 */
export function addCircuitBreaker(fetchReply: FetchReply): FetchReply {
  let lastSuccessfulDate: IsoDate | null = null;
  let consecutiveErrors: unknown[] = [];

  async function probeSource(): Promise<boolean> {
    if (lastSuccessfulDate === null) return false;
    const [result] = await Promise.allSettled([fetchReply(lastSuccessfulDate)]);
    return result.status === 'fulfilled';
  }

  return async (date) => {
    try {
      const reply = await fetchReply(date);
      lastSuccessfulDate = date;
      consecutiveErrors = [];
      return reply;
    } catch (error) {
      if (error instanceof SourceUnavailableError) throw error;
      consecutiveErrors.push(error);
      if (!hasReachedFailureLimit(consecutiveErrors)) throw error;

      const failureCount = consecutiveErrors.length;
      consecutiveErrors = [];
      if (await probeSource()) throw error;
      throw new SourceUnavailableError(
        `${failureCount} consecutive dates failed; ${date}: ${getErrorMessage(error)}`,
      );
    }
  };
}
