import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Reporter } from '../../server/publisher/reporter';
import type { IsoDate } from '../../src/core/date/isoDate';
import { dayEntrySchema } from '../../src/core/day/dayEntry';
import type { DayEntry, Edition } from '../../src/core/day/dayEntry';
import { manifestSchema } from '../../src/core/day/manifest';
import type { Manifest } from '../../src/core/day/manifest';

/** A publish target whose files and error messages a test can inspect. */
class TemporaryOutput {
  outputDirectory = '';
  errorMessages: string[] = [];
  readonly reporter: Reporter = {
    startProgress: () => undefined,
    advanceProgress: () => undefined,
    finishProgress: () => undefined,
    reportError: (message) => this.errorMessages.push(message),
  };

  constructor(readonly edition: Edition) {}

  getPath(relativePath: string): string {
    return path.join(this.outputDirectory, relativePath);
  }

  listDates(): IsoDate[] {
    const directory = this.getPath(`v1/${this.edition}/days`);
    return existsSync(directory) ? readdirSync(directory).map((name) => path.basename(name, '.json')) : [];
  }

  readText(relativePath: string): string {
    return readFileSync(this.getPath(relativePath), 'utf8');
  }

  readDay(date: IsoDate): DayEntry {
    return dayEntrySchema.parse(JSON.parse(this.readText(`v1/${this.edition}/days/${date}.json`)));
  }

  readBodyHtml(date: IsoDate): string {
    return this.readDay(date)
      .sections.map((section) => section.html)
      .join('');
  }

  readManifest(): Manifest {
    return manifestSchema.parse(JSON.parse(this.readText(`v1/${this.edition}/manifest.json`)));
  }
}

/** Registers hooks that give each test an empty output directory. */
export function setUpTemporaryOutput(edition: Edition = 'ru'): TemporaryOutput {
  const output = new TemporaryOutput(edition);
  beforeEach(() => {
    output.outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'canonarch-'));
    output.errorMessages = [];
  });
  afterEach(() => rmSync(output.outputDirectory, { recursive: true, force: true }));
  return output;
}
