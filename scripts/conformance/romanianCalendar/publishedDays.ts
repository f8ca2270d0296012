import { readReferenceJson } from '../../referenceData';

export interface PublishedDay {
  date: string;
  /** The commemorations. In the official calendar the Sunday's title, readings and notes follow them. */
  title?: string;
  /** The highest sign of the day. */
  sign?: string;
  fast?: string;
  sundayTitle?: string;
  tone?: number;
  resurrectionGospel?: number;
  apostle?: string;
  gospel?: string;
}

export interface DailyReadings {
  date: string;
  apostle?: string[];
  gospel?: string[];
}

/** Known defect of the source: these two Sundays have each other's tone and resurrection Gospel. */
const EXCHANGED_TONE_DATES = ['2023-10-08', '2023-10-15'];
const COMMA_FORMS: Record<string, string> = { ş: 'ș', ţ: 'ț', Ş: 'Ș', Ţ: 'Ț' };

/** Replaces cedillas with commas and collapses white space. */
export function normalizeSpelling(text: string): string {
  return text
    .replace(/[şţŞŢ]/g, (letter) => COMMA_FORMS[letter] ?? letter)
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim();
}

export function readPublishedYear(year: number): PublishedDay[] {
  return readReferenceJson<PublishedDay[]>(`calendar-ro/published-${year}.json`).map((day) =>
    EXCHANGED_TONE_DATES.includes(day.date)
      ? { ...day, tone: undefined, resurrectionGospel: undefined }
      : day,
  );
}

export function readDailyReadings(year: number): DailyReadings[] {
  return readReferenceJson<DailyReadings[]>(`calendar-ro/daily-readings-${year}.json`);
}
