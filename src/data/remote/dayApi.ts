import type { IsoDate } from '../../core/date/isoDate';
import type { DayEntry, Edition } from '../../core/day/dayEntry';
import type { Manifest } from '../../core/day/manifest';

/** The three routes of one server. A rejection of any method means that the server is unreachable. */
export interface DayApi {
  manifest: (edition: Edition) => Promise<Manifest>;
  /** Resolves to null when the day is not published. */
  day: (edition: Edition, date: IsoDate) => Promise<DayEntry | null>;
  ping: () => Promise<void>;
}
