import { readReferenceJson } from '../../referenceData';

export interface PublishedRomanianDay {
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

/** The source swaps `tone` and `resurrectionGospel` between these dates, so neither is scored. */
const EXCHANGED_TONE_DATES = ['2023-10-08', '2023-10-15'];
const COMMA_FORMS: Record<string, string> = { ş: 'ș', ţ: 'ț', Ş: 'Ș', Ţ: 'Ț' };

/** Replaces cedillas with commas and collapses white space. */
export function normalizeRomanianText(text: string): string {
  return text
    .replace(/[şţŞŢ]/g, (letter) => COMMA_FORMS[letter] ?? letter)
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim();
}

export function readPublishedYear(year: number): PublishedRomanianDay[] {
  return readReferenceJson<PublishedRomanianDay[]>(`calendar-ro/published-${year}.json`).map((day) =>
    EXCHANGED_TONE_DATES.includes(day.date)
      ? { ...day, tone: undefined, resurrectionGospel: undefined }
      : day,
  );
}

export function readDailyReadings(year: number): DailyReadings[] {
  return readReferenceJson<DailyReadings[]>(`calendar-ro/daily-readings-${year}.json`);
}
