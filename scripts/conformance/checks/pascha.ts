import { getJulianDate } from '../../../src/core/date/dayNumber';
import { formatDateParts, formatIsoDate } from '../../../src/core/date/isoDate';
import { computePascha } from '../../../src/core/paschalion/computePascha';
import { readReferenceText } from '../../referenceData';
import type { Score } from '../score';
import { createScore } from '../score';

function formatRow(year: number): string {
  const pascha = computePascha(year);
  return [year, formatDateParts(getJulianDate(pascha)), formatIsoDate(pascha)].join(',');
}

export default function checkPascha(): Score[] {
  const [, ...rows] = readReferenceText('pascha.csv').trim().split(/\r?\n/);
  const differences = rows.flatMap((row) => {
    const computedRow = formatRow(Number.parseInt(row, 10));
    return computedRow === row ? [] : `expected ${row}, computed ${computedRow}`;
  });
  return [
    createScore({
      name: 'Pascha in both styles',
      totalCount: rows.length,
      threshold: 1,
      differences,
    }),
  ];
}
