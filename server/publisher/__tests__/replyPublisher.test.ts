import { readdirSync, rmSync } from 'node:fs';

import { createDayFixture } from '../../../test/fixtures/createDayFixture';
import { createReplyFixture, FakeReplySource } from '../../../test/server/fakeReplySource';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { InvalidReplyError } from '../../official/officialReply';
import { buildOfficialDay } from '../../parser/buildOfficialDay';
import { FULL_ARCHIVE_RANGE } from '../publishOfficialDays';

// The real parser, which a test can replace for one call to simulate another parser version.
jest.mock('../../parser/buildOfficialDay', () => ({
  buildOfficialDay: jest.fn(
    jest.requireActual<typeof import('../../parser/buildOfficialDay')>('../../parser/buildOfficialDay')
      .buildOfficialDay,
  ),
}));

const DATE = '2026-11-22';
const output = setUpTemporaryOutput();
let source: FakeReplySource;

beforeEach(() => {
  source = new FakeReplySource(output);
  source.addReplies([DATE]);
});

function republishStoredReplies(): Promise<void> {
  return source.runPublisher((publisher) => publisher.republishStoredReplies(FULL_ARCHIVE_RANGE));
}

function readStoredFiles(): string[] {
  return [`v1/ru/days/${DATE}.json`, 'v1/ru/manifest.json', `.publisher/ru/replies/${DATE}.json`].map(
    (relativePath) => output.readText(relativePath),
  );
}

it('writes only the day and the manifest to the served tree', async () => {
  await source.publishRange(DATE);
  expect(readdirSync(output.getPath('v1/ru'), { recursive: true }).sort()).toEqual([
    'days',
    'days/2026-11-22.json',
    'manifest.json',
  ]);
});

it('reports a failed date with its cause and publishes the others', async () => {
  source.replies.set('2026-11-21', new InvalidReplyError('reply is not valid JSON'));
  await expect(source.publishRange('2026-11-21', DATE)).rejects.toThrow('1 of the dates failed');
  expect(output.errorMessages).toEqual(['2026-11-21: reply is not valid JSON']);
  expect(output.readManifest()).toMatchObject({ firstDate: DATE, lastDate: DATE });
});

it('does not publish a day that violates the wire schema', async () => {
  jest.mocked(buildOfficialDay).mockReturnValueOnce(createDayFixture({ tone: 9 }));
  await expect(source.publishRange(DATE)).rejects.toThrow('1 of the dates failed');
  expect(output.listDates()).toEqual([]);
});

describe('a published day', () => {
  let expectedFiles: string[];

  beforeEach(async () => {
    source.replies.set(DATE, { ...createReplyFixture(DATE), calendar_text: '<p>Прп. Матроны.</p>' });
    await source.publishRange(DATE);
    expectedFiles = readStoredFiles();
  });

  it('is replaced by a correction', async () => {
    source.addReplies([DATE], 'вторая редакция');
    await source.publishRange(DATE);
    expect(output.readBodyHtml(DATE)).toContain('вторая редакция');
  });

  it('survives an empty reply', async () => {
    source.replies.clear();
    await source.publishRange(DATE);
    expect(readStoredFiles()).toEqual(expectedFiles);
  });

  it('survives a reply without calendar_text', async () => {
    source.addReplies([DATE]);
    await source.publishRange(DATE);
    expect(readStoredFiles()).toEqual(expectedFiles);
  });

  it.each([
    ['the reply of another date', createReplyFixture('2026-11-23')],
    ['a reply without a header', { content: '<p>Ведутся технические работы.</p>' }],
    ['a malformed reply', new InvalidReplyError('reply is not valid JSON')],
  ])('survives %s, also when stored replies are republished', async (_description, reply) => {
    source.replies.set(DATE, reply);
    await expect(source.publishRange(DATE)).rejects.toThrow('1 of the dates failed');
    await republishStoredReplies();
    expect(readStoredFiles()).toEqual(expectedFiles);
  });
});

describe('stored replies', () => {
  it('rebuild a deleted served tree without a request', async () => {
    await source.publishRange(DATE);
    rmSync(output.getPath('v1'), { recursive: true });
    await republishStoredReplies();
    expect(output.listDates()).toEqual([DATE]);
    expect(source.requestedDates).toEqual([]);
  });

  it('give a published day the output of a corrected parser', async () => {
    jest.mocked(buildOfficialDay).mockReturnValueOnce(createDayFixture({ sections: [] }));
    await source.publishRange(DATE);
    await republishStoredReplies();
    expect(output.readBodyHtml(DATE)).toContain('первая редакция');
  });

  it('include a reply that the earlier parser rejected', async () => {
    jest.mocked(buildOfficialDay).mockImplementationOnce(() => {
      throw new Error('unknown markup');
    });
    await expect(source.publishRange(DATE)).rejects.toThrow();
    await republishStoredReplies();
    expect(output.listDates()).toEqual([DATE]);
  });
});
