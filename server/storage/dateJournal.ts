import fs from 'node:fs/promises';
import path from 'node:path';

import { isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { ignoreMissingFile } from './files';

/** An append-only set of dates, one a line. A truncated line is ignored, which costs one repeated request. */
export class DateJournal {
  private readonly filePath: string;

  constructor(stateDirectory: string, name: string) {
    this.filePath = path.join(stateDirectory, `${name}.txt`);
  }

  async readDates(): Promise<Set<IsoDate>> {
    const text = (await fs.readFile(this.filePath, 'utf8').catch(ignoreMissingFile)) ?? '';
    return new Set(text.split('\n').filter(isIsoDate));
  }

  appendDate(date: IsoDate): Promise<void> {
    return fs.appendFile(this.filePath, `\n${date}`);
  }

  deleteFile(): Promise<void> {
    return fs.rm(this.filePath, { force: true });
  }
}
