import { writeFileSync } from 'node:fs';

import { listDates } from '../../../src/core/date/isoDate';
import { FakeReplySource } from '../../../test/server/fakeReplySource';
import { setUpFakeDate } from '../../../test/server/setUpFakeDate';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { SourceUnavailableError } from '../../official/circuitBreaker';
import { publishArchive } from '../publishOfficialDays';

// On this date the polled days are 2009-01-06 to 2009-05-06, and the backfill has five.
setUpFakeDate(new Date(2009, 2, 7, 12));
const output = setUpTemporaryOutput();
let source: FakeReplySource;

beforeEach(() => {
  source = new FakeReplySource(output);
  source.addReplies(['2009-01-01', '2009-01-02', '2009-01-03', '2009-01-05']);
});

function listBackfillRequests(): string[] {
  return source.requestedDates.filter((date) => date < '2009-01-06');
}

describe('publishArchive', () => {
  it('requests the current days, then the archive back to 2009-01-01', async () => {
    await source.runPublisher(publishArchive);
    expect(source.requestedDates).toEqual([
      ...listDates('2009-01-06', '2009-05-06'),
      ...listDates('2009-01-01', '2009-01-05').reverse(),
    ]);
  });

  it('follows a source that has published more than 60 days ahead', async () => {
    source.addReplies(listDates('2009-05-06', '2009-05-25'));
    await source.runPublisher(publishArchive);
    expect(output.readManifest().lastDate).toBe('2009-05-25');
  });

  it('resumes an interrupted backfill without repeating a stored or absent date', async () => {
    source.replies.set('2009-01-02', new SourceUnavailableError('connection refused'));
    await expect(source.runPublisher(publishArchive)).rejects.toThrow('official source is unavailable');
    source.addReplies(['2009-01-02']);
    await source.runPublisher(publishArchive);
    expect(listBackfillRequests()).toEqual(['2009-01-02', '2009-01-01']);
  });

  it('writes the manifest for the days published before the source failed', async () => {
    source.replies.set('2009-01-02', new SourceUnavailableError('connection refused'));
    await expect(source.runPublisher(publishArchive)).rejects.toThrow();
    expect(output.readManifest()).toMatchObject({ firstDate: '2009-01-03', lastDate: '2009-01-05' });
  });

  it('requests a date again when its stored reply is corrupt', async () => {
    await source.runPublisher(publishArchive);
    writeFileSync(output.getPath('.publisher/ru/replies/2009-01-02.json'), '{"content":"<p');
    await source.runPublisher(publishArchive);
    expect(listBackfillRequests()).toEqual(['2009-01-02']);
  });
});

describe('a source that has no day at all, as with a wrong URL', () => {
  function publishFromEmptySource(): Promise<void> {
    return new FakeReplySource(output).runPublisher(publishArchive);
  }

  it('fails the run', async () => {
    await expect(publishFromEmptySource()).rejects.toThrow(
      'every requested date is absent; check --source-url',
    );
  });

  it('does not prevent a later backfill', async () => {
    await expect(publishFromEmptySource()).rejects.toThrow();
    await source.runPublisher(publishArchive);
    expect(output.listDates()).toEqual(['2009-01-01', '2009-01-02', '2009-01-03', '2009-01-05']);
  });
});

describe('publishRange', () => {
  it('requests every date again after a complete run', async () => {
    await source.publishRange('2009-01-01', '2009-01-02');
    await source.publishRange('2009-01-01', '2009-01-02');
    expect(source.requestedDates).toEqual(['2009-01-01', '2009-01-02']);
  });

  it('resumes an interrupted run', async () => {
    source.replies.set('2009-01-05', new SourceUnavailableError('connection refused'));
    await expect(source.publishRange('2009-01-01', '2009-01-06')).rejects.toThrow();
    source.addReplies(['2009-01-05']);
    await source.publishRange('2009-01-01', '2009-01-06');
    expect(source.requestedDates).toEqual(['2009-01-05', '2009-01-06']);
  });
});
