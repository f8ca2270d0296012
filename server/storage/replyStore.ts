import fs from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { IsoDate } from '../../src/core/date/isoDate';
import { officialReplySchema } from '../official/officialReply';
import type { OfficialReply } from '../official/officialReply';
import { listFileDates, readJsonFile, writeJsonFile } from './files';
import { getDateFilePath } from './outputPaths';

/** Raw replies of the official source, one file for each civil date. */
export class ReplyStore {
  private readonly directory: string;

  constructor(
    private readonly stateDirectory: string,
    directoryName: 'replies' | 'rejected-replies',
  ) {
    this.directory = path.join(stateDirectory, directoryName);
  }

  listDates(): Promise<IsoDate[]> {
    return listFileDates(this.directory);
  }

  /** Null when the file is missing or corrupt. */
  readReply(date: IsoDate): Promise<OfficialReply | null> {
    return readJsonFile(getDateFilePath(this.directory, date), officialReplySchema);
  }

  async writeReply(date: IsoDate, reply: OfficialReply): Promise<void> {
    if (isDeepStrictEqual(await this.readReply(date), reply)) return;
    await writeJsonFile(getDateFilePath(this.directory, date), reply, this.stateDirectory);
  }

  deleteReply(date: IsoDate): Promise<void> {
    return fs.rm(getDateFilePath(this.directory, date), { force: true });
  }
}
