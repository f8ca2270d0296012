import type { IsoDate } from '../../date/isoDate';
import type { ReadingSource } from '../lectionary/readingSet';

interface YearOverride {
  allowsFish?: true;
  addedReadings?: Pick<ReadingSource, 'label' | 'readings'>;
}

/** What the official calendar (calendar.patriarhia.ro) prints on one date although no rule yields it. */
export const YEAR_OVERRIDES: Partial<Record<IsoDate, YearOverride>> = {
  '2026-06-21': {
    addedReadings: { label: 'Sfinții Athoniți', readings: { liturgy: ['2CO 11:21-12:9', 'MAT 16:13-19'] } },
  },
  '2026-11-29': { addedReadings: { label: 'Sf. Ap. Andrei', readings: { liturgy: ['1CO 4:9-16'] } } },
  '2026-12-02': { allowsFish: true },
};
