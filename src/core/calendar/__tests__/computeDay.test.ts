import fc from 'fast-check';

import { formatIsoDate, parseIsoDate } from '../../date/isoDate';
import { dayEntrySchema, EDITIONS } from '../../day/dayEntry';
import { computeDay } from '../computeDay';

it.each(EDITIONS)('returns a day that conforms to the wire schema for any date of edition %s', (edition) => {
  const [firstDay, lastDay] = [parseIsoDate('0001-01-01'), parseIsoDate('9999-12-31')];
  fc.assert(
    fc.property(fc.integer({ min: firstDay, max: lastDay }), (dayNumber) => {
      const day = computeDay(edition, formatIsoDate(dayNumber));
      expect(dayEntrySchema.parse(day)).toEqual(day);
    }),
    { seed: 1, numRuns: 500, examples: [[firstDay], [lastDay]] },
  );
});
