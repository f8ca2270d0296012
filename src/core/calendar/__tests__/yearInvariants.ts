import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayEntry } from '../../day/dayEntry';

export function listLiturgyReferences({ readings }: DayEntry, kind: string): string[] {
  return readings
    .filter((reading) => reading.service === 'liturgy' && reading.kind === kind)
    .map(({ ref }) => ref);
}

/** Declares the tests that hold for a whole year of either edition. */
export function testYearInvariants(getDays: () => DayEntry[]): void {
  const listDatesWhere = (predicate: (day: DayEntry) => boolean) =>
    getDays()
      .filter(predicate)
      .map(({ date }) => date);

  it('serves Pascha and each of the Twelve Feasts once', () => {
    const feasts = getDays().flatMap(({ saints }) =>
      saints.filter(({ served, feastSign }) => served && feastSign === FEAST_SIGN.twelveGreat),
    );
    expect([feasts.length, new Set(feasts.map(({ id }) => id)).size]).toEqual([13, 13]);
  });

  it('lists no commemoration twice on one day', () => {
    expect(listDatesWhere(({ saints }) => new Set(saints.map(({ id }) => id)).size < saints.length)).toEqual(
      [],
    );
  });

  it('reads an Epistle and a Gospel at every full Liturgy', () => {
    const lacksReading = (day: DayEntry) =>
      ['chrysostom', 'basil'].includes(day.liturgyType) &&
      ['apostle', 'gospel'].some((kind) => listLiturgyReferences(day, kind).length === 0);
    expect(listDatesWhere(lacksReading)).toEqual([]);
  });

  it('has readings on every day', () => {
    expect(listDatesWhere(({ readings }) => readings.length === 0)).toEqual([]);
  });

  it('has no Liturgy reading on a day without a Liturgy', () => {
    expect(
      listDatesWhere(
        ({ liturgyType, readings }) =>
          liturgyType === 'none' && readings.some(({ service }) => service === 'liturgy'),
      ),
    ).toEqual([]);
  });

  it('serves the Liturgy of St Basil ten times', () => {
    expect(listDatesWhere(({ liturgyType }) => liturgyType === 'basil')).toHaveLength(10);
  });
}
