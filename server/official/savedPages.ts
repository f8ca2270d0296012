import fs from 'node:fs/promises';
import path from 'node:path';

import { decodeBuffer } from 'encoding-sniffer';

import { isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { formatFullDate } from '../../src/core/i18n/formatDate';
import { extractPageContent } from '../parser/extractPageContent';
import { assertReplySize } from './officialReply';
import type { OfficialReply } from './officialReply';

const TITLE_DATE = /<h1\b[^<>]*>[^<]*\sза\s+0?(\d{1,2})\s+(\p{L}+)\s+(\d{4})/iu;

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

/** The text's own header has no month or year, so it cannot reveal every misnamed file. */
function assertTitleDate(pageHtml: string, date: IsoDate): void {
  const titleDate = TITLE_DATE.exec(pageHtml)?.slice(1).join(' ').toLowerCase();
  const expectedDate = formatFullDate(date, 'ru');
  if (titleDate !== undefined && titleDate !== expectedDate)
    throw new Error(`wrong date: the page title has "${titleDate}", expected "${expectedDate}"`);
}

/** Decodes the page in the character set that it declares. A saved page has no `calendar_text`. */
export async function readSavedPage(importDirectory: string, date: IsoDate): Promise<OfficialReply> {
  const filePath = path.join(importDirectory, `${date}.html`);
  assertReplySize((await fs.stat(filePath)).size);
  const pageHtml = decodeBuffer(await fs.readFile(filePath), { defaultEncoding: 'utf-8' });
  assertTitleDate(pageHtml, date);
  return { content: extractPageContent(pageHtml) };
}
