import { z } from 'zod';

import { listDates } from '../../../date/isoDate';
import { FEAST_SIGN } from '../../../day/dayEntry';
import { computeDayFacts } from '../../computeDay';
import { commemorationRecordSchema } from '../../commemorationRecord';
import temporalRecords from '../data/temporal.json';
import { loadAllCommemorations } from '../loadCommemorations';
import { PROPER_READINGS } from '../properReadings';

const temporalRecordSchema = commemorationRecordSchema
  .pick({ id: true, title: true, shortTitle: true, kind: true, subject: true, feastSign: true })
  .extend({ date: z.string(), hasService: z.boolean(), minMenaionSign: z.enum(FEAST_SIGN) });

const days = listDates('2026-01-01', '2037-12-31').map((date) => computeDayFacts('ru', date));
const recordIds = [...temporalRecords, ...loadAllCommemorations()].map(({ id }) => id);

describe('Russian calendar data', () => {
  it('has temporal records that conform to the schema', () => {
    expect(temporalRecords.filter((record) => !temporalRecordSchema.safeParse(record).success)).toEqual([]);
  });

  it('shares no id between the temporal cycle and the Menaion', () => {
    expect(new Set(recordIds).size).toBe(recordIds.length);
  });

  it('lists every record on some day', () => {
    const listedIds = new Set(days.flatMap(({ commemorations }) => commemorations.map(({ id }) => id)));
    expect(recordIds.filter((id) => !listedIds.has(id))).toEqual([]);
  });

  it('appoints every set of proper readings on some day', () => {
    const readIds = new Set(
      days.flatMap(({ readings }) => readings.map(({ commemorationId }) => commemorationId)),
    );
    expect(PROPER_READINGS.map(({ id }) => id).filter((id) => !readIds.has(id))).toEqual([]);
  });
});
