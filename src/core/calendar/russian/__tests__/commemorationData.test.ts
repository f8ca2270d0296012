import { commemorationRecordSchema } from '../../commemorationRecord';
import { loadAllCommemorations, loadMonthCommemorations } from '../loadCommemorations';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MAX_SHORT_TITLE_LENGTH = 40;

const records = loadAllCommemorations();

describe('Russian commemoration data', () => {
  it('conforms to the schema', () => {
    expect(records.filter((record) => !commemorationRecordSchema.safeParse(record).success)).toEqual([]);
  });

  it('has unique ids', () => {
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  });

  it('covers all 366 days', () => {
    expect(new Set(MONTHS.flatMap(loadMonthCommemorations).map(({ date }) => date)).size).toBe(366);
  });

  it.each(MONTHS)('has only dates of month %i in that file', (month) => {
    expect(loadMonthCommemorations(month).filter(({ date }) => Number(date.slice(0, 2)) !== month)).toEqual(
      [],
    );
  });

  it('has no abbreviation, stress mark or Slavonic adjective ending in a title', () => {
    expect(records.filter(({ title }) => /(^| )[а-я]+\.|\u0301|[а-я]аго(?![а-я])/.test(title))).toEqual([]);
  });

  it('has a form of every title that fits a widget', () => {
    expect(
      records.filter(({ title, shortTitle }) => (shortTitle ?? title).length > MAX_SHORT_TITLE_LENGTH),
    ).toEqual([]);
  });

  it('rejects a month outside 1 to 12', () => {
    expect(() => loadMonthCommemorations(13)).toThrow('month must be an integer from 1 to 12, received 13');
  });
});
