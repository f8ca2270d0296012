import fs from 'node:fs/promises';
import path from 'node:path';

import { decodeBuffer } from 'encoding-sniffer';

import { isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { extractPageContent } from '../parser/extractPageContent';
import { assertReplySize } from './officialReply';
import type { OfficialReply } from './officialReply';

interface SavedPageIndex {
  dates: IsoDate[];
  /** HTML files that are not named `<civil date>.html`. */
  invalidFileNames: string[];
}

/** Hidden files and files other than HTML, which a browser saves beside a page, are ignored. */
export async function listSavedPages(importDirectory: string): Promise<SavedPageIndex> {
  const fileNames = (await fs.readdir(importDirectory))
    .filter((name) => /^[^.].*\.html?$/i.test(name))
    .sort();
  return {
    dates: fileNames.map((name) => path.basename(name, '.html')).filter(isIsoDate),
    invalidFileNames: fileNames.filter((name) => !isIsoDate(path.basename(name, '.html'))),
  };
}

/** Decodes the page in the character set that it declares. A saved page has no `calendar_text`. */
export async function readSavedPage(importDirectory: string, date: IsoDate): Promise<OfficialReply> {
  const filePath = path.join(importDirectory, `${date}.html`);
  assertReplySize((await fs.stat(filePath)).size);
  const pageHtml = decodeBuffer(await fs.readFile(filePath), { defaultEncoding: 'utf-8' });
  return { content: extractPageContent(pageHtml) };
}
