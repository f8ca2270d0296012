import type { OfficialReply } from '../../server/official/officialReply';
import { publishRange } from '../../server/publisher/publishOfficialDays';
import { runPublisher } from '../../server/publisher/publishRun';
import type { PublishTarget } from '../../server/publisher/publishRun';
import { ReplyPublisher } from '../../server/publisher/replyPublisher';
import { getOldStyleDate, splitIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';

/** The shortest reply that the parser accepts for `date`; `text` ends its only section. */
export function createReplyFixture(date: IsoDate, text = 'первая редакция'): OfficialReply {
  const { day } = splitIsoDate(getOldStyleDate(date));
  return { content: `<p><b>${day}. Память для проверки.</b></p><p><b>На вечерне</b> ${text}.</p>` };
}

/** An in-memory official source. A date without an entry is unpublished, and an `Error` entry is thrown. */
export class FakeReplySource {
  readonly replies = new Map<IsoDate, OfficialReply | Error>();
  /** The dates that the latest run requested. */
  requestedDates: IsoDate[] = [];
  onRequest: () => void = () => undefined;

  constructor(private readonly target: PublishTarget) {}

  addReplies(dates: IsoDate[], text?: string): void {
    for (const date of dates) this.replies.set(date, createReplyFixture(date, text));
  }

  runPublisher(publish: (publisher: ReplyPublisher) => Promise<void>): Promise<void> {
    this.requestedDates = [];
    return runPublisher(this.target, (run) =>
      publish(new ReplyPublisher(run, (date) => this.fetchReply(date))),
    );
  }

  publishRange(firstDate: IsoDate, lastDate = firstDate): Promise<void> {
    return this.runPublisher((publisher) => publishRange(publisher, { firstDate, lastDate }));
  }

  private fetchReply(date: IsoDate): Promise<OfficialReply | null> {
    this.requestedDates.push(date);
    this.onRequest();
    const reply = this.replies.get(date) ?? null;
    return reply instanceof Error ? Promise.reject(reply) : Promise.resolve(reply);
  }
}
