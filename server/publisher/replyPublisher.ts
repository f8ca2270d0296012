import type { DateRange } from '../../src/core/date/dateRange';
import { isDateInRange } from '../../src/core/date/dateRange';
import type { IsoDate } from '../../src/core/date/isoDate';
import { dayEntrySchema } from '../../src/core/day/dayEntry';
import type { DayEntry } from '../../src/core/day/dayEntry';
import { SourceUnavailableError } from '../official/circuitBreaker';
import type { FetchReply } from '../official/circuitBreaker';
import { hasVisibleText } from '../official/officialReply';
import type { OfficialReply } from '../official/officialReply';
import { buildOfficialDay } from '../parser/buildOfficialDay';
import { ReplyStore } from '../storage/replyStore';
import { DayError } from './publishRun';
import type { DayOutcome, PublishRun } from './publishRun';

function buildReplyDay(date: IsoDate, reply: OfficialReply): DayEntry | DayError {
  try {
    const calendarText = reply.calendar_text ?? null;
    return dayEntrySchema.parse(buildOfficialDay({ date, content: reply.content, calendarText }));
  } catch (error) {
    return new DayError(error);
  }
}

/** Turns official replies into published days, and stores the replies for later parser versions. */
export class ReplyPublisher {
  /** Until the source has returned a day, an absent date can also mean a wrong source URL. */
  hasReceivedReply = false;
  private readonly acceptedReplies: ReplyStore;
  /** Replies that the parser rejected. Each is newer than the accepted reply of its date, if there is one. */
  private readonly rejectedReplies: ReplyStore;

  constructor(
    readonly run: PublishRun,
    private readonly fetchReply: FetchReply,
  ) {
    this.acceptedReplies = new ReplyStore(run.store.stateDirectory, 'replies');
    this.rejectedReplies = new ReplyStore(run.store.stateDirectory, 'rejected-replies');
  }

  listAcceptedDates(): Promise<IsoDate[]> {
    return this.acceptedReplies.listDates();
  }

  /** Requests `date` and publishes it. An empty or invalid reply changes neither its day nor its accepted reply. */
  async publishDate(date: IsoDate): Promise<DayOutcome> {
    const reply = await this.fetchReply(date).catch((error: unknown) => {
      throw error instanceof SourceUnavailableError ? error : new DayError(error);
    });
    if (!reply) return 'absent';
    this.hasReceivedReply = true;

    const completeReply = await this.restoreCalendarText(date, reply);
    const day = buildReplyDay(date, completeReply);
    if (day instanceof DayError) {
      await this.rejectedReplies.writeReply(date, completeReply);
      throw day;
    }
    return this.acceptReply(completeReply, day);
  }

  /** Parses the stored replies of `range` again, without a request. */
  async republishStoredReplies(range: DateRange): Promise<void> {
    const storedDates = new Set([
      ...(await this.acceptedReplies.listDates()),
      ...(await this.rejectedReplies.listDates()),
    ]);
    const dates = [...storedDates].filter((date) => isDateInRange(date, range));
    await this.run.publishBatch('stored replies', dates, (date) => this.republishDate(date));
  }

  private async republishDate(date: IsoDate): Promise<DayOutcome> {
    const rejectedReply = await this.rejectedReplies.readReply(date);
    if (rejectedReply) {
      const day = buildReplyDay(date, rejectedReply);
      if (!(day instanceof DayError)) return this.acceptReply(rejectedReply, day);
    }

    const acceptedReply = await this.acceptedReplies.readReply(date);
    if (!acceptedReply) {
      // Deleting a corrupt file makes the backfill request its date again.
      await this.acceptedReplies.deleteReply(date);
      if (!rejectedReply) this.run.reporter.reportError(`${date}: discarded a corrupt stored reply`);
      return 'absent';
    }
    const day = buildReplyDay(date, acceptedReply);
    if (day instanceof DayError) throw day;
    return this.run.store.writeDay(day);
  }

  /** A reply without `calendar_text` must not replace published saints and readings with computed ones. */
  private async restoreCalendarText(date: IsoDate, reply: OfficialReply): Promise<OfficialReply> {
    if (hasVisibleText(reply.calendar_text)) return reply;
    const acceptedReply = await this.acceptedReplies.readReply(date);
    return { ...reply, calendar_text: acceptedReply?.calendar_text ?? null };
  }

  /** The reply is stored before the day, so that the next run completes an interrupted one. */
  private async acceptReply(reply: OfficialReply, day: DayEntry): Promise<DayOutcome> {
    await this.acceptedReplies.writeReply(day.date, reply);
    await this.rejectedReplies.deleteReply(day.date);
    return this.run.store.writeDay(day);
  }
}
