import type { IsoDate } from '../../src/core/date/isoDate';
import type { DayEntry, Edition } from '../../src/core/day/dayEntry';
import { getDayKey } from '../../src/core/day/dayKey';
import { FIRST_ARCHIVE_DATE, MANIFEST_DAY_COUNT } from '../../src/core/day/manifest';
import type { Manifest } from '../../src/core/day/manifest';
import type { DayApi } from '../../src/data/remote/dayApi';

/** One server. A day that has not been published is a 404. */
export class FakeDayApi implements DayApi {
  /** Each request so far: `ping`, `ru/manifest` or `ru/days/2026-11-22`. */
  readonly requests: string[] = [];
  delayMs = 0;
  isFailing = false;
  /** Runs before each reply. It can delay the reply with a promise, or fail it by throwing. */
  interceptRequest: (path: string) => unknown = () => undefined;
  private readonly days = new Map<string, DayEntry>();

  publishDays(days: DayEntry[]): void {
    for (const day of days) this.days.set(getDayKey(day), day);
  }

  /** Delays the replies to the matching paths until the returned function is called. */
  suspendRequests(pathPattern: RegExp): () => void {
    let resumeRequests: () => void;
    const suspension = new Promise<void>((resolve) => {
      resumeRequests = resolve;
    });
    this.interceptRequest = (path) => (pathPattern.test(path) ? suspension : undefined);
    return () => resumeRequests();
  }

  ping(): Promise<void> {
    return this.receiveRequest('ping');
  }

  async manifest(edition: Edition): Promise<Manifest> {
    await this.receiveRequest(`${edition}/manifest`);
    const days = [...this.days.values()]
      .filter((day) => day.edition === edition)
      .sort((first, second) => first.date.localeCompare(second.date));
    return {
      edition,
      firstDate: days[0]?.date ?? FIRST_ARCHIVE_DATE,
      lastDate: days.at(-1)?.date ?? FIRST_ARCHIVE_DATE,
      version: days.reduce((total, day) => total + day.version, 0),
      dayVersions: Object.fromEntries(days.slice(-MANIFEST_DAY_COUNT).map((day) => [day.date, day.version])),
    };
  }

  async day(edition: Edition, date: IsoDate): Promise<DayEntry | null> {
    await this.receiveRequest(`${edition}/days/${date}`);
    return this.days.get(getDayKey({ edition, date })) ?? null;
  }

  private async receiveRequest(path: string): Promise<void> {
    this.requests.push(path);
    await this.interceptRequest(path);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isFailing) throw new Error(`injected failure of "${path}"`);
  }
}
