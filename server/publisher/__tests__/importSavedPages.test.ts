import { mkdirSync, writeFileSync } from 'node:fs';

import type { DateRange } from '../../../src/core/date/dateRange';
import { createReplyFixture } from '../../../test/server/fakeReplySource';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { importSavedPages } from '../importSavedPages';
import { runPublisher } from '../publishRun';

const DATE = '2012-06-20';
const output = setUpTemporaryOutput();

beforeEach(() => mkdirSync(output.getPath('pages')));

function createPage(date: string, charset = 'utf-8'): string {
  const { content } = createReplyFixture(date);
  return `<html><head><meta charset="${charset}"></head><body><div class="main" id="main"><div class="section">${content}</div></div></body></html>`;
}

function savePage(fileName: string, content: string | Buffer): void {
  writeFileSync(output.getPath(`pages/${fileName}`), content);
}

function importPages(range: DateRange | null = null): Promise<void> {
  return runPublisher(output, (run) => importSavedPages(run, output.getPath('pages'), range));
}

/** For ASCII and «А» to «я», which are 0xC0 to 0xFF. */
function encodeWindows1251(text: string): Buffer {
  return Buffer.from([...text].map((character) => character.charCodeAt(0) - (character >= 'А' ? 0x350 : 0)));
}

it('publishes a page and ignores the files saved beside it', async () => {
  savePage(`${DATE}.html`, createPage(DATE));
  savePage(`._${DATE}.html`, '');
  savePage('style.css', '');
  await importPages();
  expect(output.listDates()).toEqual([DATE]);
});

it('decodes a page saved in windows-1251', async () => {
  savePage(`${DATE}.html`, encodeWindows1251(createPage(DATE, 'windows-1251')));
  await importPages();
  expect(output.readBodyHtml(DATE)).toContain('первая редакция');
});

it('publishes only the pages in the range', async () => {
  for (const date of [DATE, '2012-06-21']) savePage(`${date}.html`, createPage(date));
  await importPages({ firstDate: '2012-06-21', lastDate: '2012-12-31' });
  expect(output.listDates()).toEqual(['2012-06-21']);
});

it('fails a page that is named by its old-style date', async () => {
  savePage('2012-06-07.html', createPage(DATE));
  await expect(importPages()).rejects.toThrow('1 of the dates failed');
});

it('publishes a page whose title has its date', async () => {
  savePage(`${DATE}.html`, `<h1>Указания за 20 июня 2012 года</h1>${createPage(DATE)}`);
  await importPages();
  expect(output.listDates()).toEqual([DATE]);
});

it('fails a page whose title has another year', async () => {
  savePage(`${DATE}.html`, `<h1>Указания за 20 июня 2018 года</h1>${createPage(DATE)}`);
  await expect(importPages()).rejects.toThrow();
  expect(output.errorMessages).toEqual([
    '2012-06-20: wrong date: the page title has "20 июня 2018", expected "20 июня 2012"',
  ]);
});

it('fails an oversized page', async () => {
  savePage(`${DATE}.html`, createPage(DATE) + ' '.repeat(3_000_000));
  await expect(importPages()).rejects.toThrow();
  expect(output.errorMessages).toEqual([expect.stringMatching(/^2012-06-20: .*size limit of 2 MB/)]);
});

it('reports a misnamed page after publishing the others', async () => {
  savePage(`${DATE}.html`, createPage(DATE));
  savePage('21.06.2012.html', createPage('2012-06-21'));
  await expect(importPages()).rejects.toThrow('must be named YYYY-MM-DD.html, received 21.06.2012.html');
  expect(output.listDates()).toEqual([DATE]);
});

it('fails when the directory has no page', async () => {
  await expect(importPages()).rejects.toThrow('contains no page named YYYY-MM-DD.html');
});
