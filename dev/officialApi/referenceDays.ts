import { getReferencePath } from '../../scripts/referenceData';
import { officialReplySchema } from '../../server/official/officialReply';
import type { OfficialReply } from '../../server/official/officialReply';
import { listFileDates, readJsonFile } from '../../server/storage/files';
import { getDateFilePath } from '../../server/storage/outputPaths';
import type { IsoDate } from '../../src/core/date/isoDate';

const REFERENCE_REPLY_DIRECTORY = getReferencePath('instructions-ru/api');
export const REFERENCE_PAGE_DIRECTORY = getReferencePath('instructions-ru/pages');

/** Empty without the reference data. */
export function listReferenceDates(): Promise<IsoDate[]> {
  return listFileDates(REFERENCE_REPLY_DIRECTORY);
}

export function readReferenceReply(date: IsoDate): Promise<OfficialReply | null> {
  return readJsonFile(getDateFilePath(REFERENCE_REPLY_DIRECTORY, date), officialReplySchema);
}
