import { readdirSync } from 'node:fs';

import type { IsoDate } from '../../../src/core/date/isoDate';
import { getReferencePath, readReferenceJson } from '../../referenceData';

export interface PublishedRussianDay {
  date: IsoDate;
  title: string;
  /** Paragraphs; some of them are service notes. */
  commemorations: string[];
  readings: string;
  fast?: string;
}

interface PublishedYear {
  year: number;
  days: PublishedRussianDay[];
}

/** Every `calendar-ru/published-<year>.json` of the reference data, in order of year. */
export function readPublishedYears(): PublishedYear[] {
  return readdirSync(getReferencePath('calendar-ru'))
    .sort()
    .flatMap((fileName) => {
      const [, year] = /^published-(\d{4})\.json$/.exec(fileName) ?? [];
      return year
        ? { year: Number(year), days: readReferenceJson<PublishedRussianDay[]>(`calendar-ru/${fileName}`) }
        : [];
    });
}
