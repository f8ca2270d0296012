import { createDayFixture, createOrderFixture } from '../../../../test/fixtures/createDayFixture';
import { setUpTimeZone } from '../../../../test/setUpTimeZone';
import { listDates } from '../../date/isoDate';
import type { DayEntry } from '../../day/dayEntry';
import { buildWidgetTimeline } from '../buildWidgetTimeline';
import type { WidgetSettings } from '../buildWidgetTimeline';

interface Options extends Partial<WidgetSettings> {
  cachedDays?: DayEntry[];
}

function buildTimeline(localTime: string, { cachedDays = [], ...settings }: Options = {}) {
  return buildWidgetTimeline({
    currentTime: new Date(localTime),
    dayCount: 14,
    settings: { edition: 'ru', language: 'ru', theme: 'light', welcomeDone: true, ...settings },
    cachedDays,
  });
}

function buildContent(localTime: string, options?: Options) {
  return buildTimeline(localTime, options).standard[0].content;
}

describe('schedule', () => {
  setUpTimeZone('Europe/Bucharest');

  it.each([
    ['2026-12-03T17:59', 'Сегодня · 3 декабря / 20 ноября'],
    ['2026-12-03T18:00', 'Завтра · 4 декабря / 21 ноября'],
    ['2026-12-04T00:00', 'Сегодня · 4 декабря / 21 ноября'],
  ])('at %s shows "%s"', (localTime, expectedDateLine) => {
    expect(buildContent(localTime).dateLine).toBe(expectedDateLine);
  });

  it.each([
    ['21:59', '#D2B484'],
    ['22:00', '#E5372F'],
    ['05:59', '#E5372F'],
    ['06:00', '#D2B484'],
  ])('at %s draws the bedside text in %s', (clockTime, expectedColour) => {
    expect(buildTimeline(`2026-12-03T${clockTime}`).bedside[0].content.palette.primaryText).toBe(
      expectedColour,
    );
  });

  it.each([
    ['2026-10-24T12:00', ['2026-10-24T15:00Z', '2026-10-24T21:00Z', '2026-10-25T16:00Z']],
    ['2027-03-27T12:00', ['2027-03-27T16:00Z', '2027-03-27T22:00Z', '2027-03-28T15:00Z']],
  ])('follows the wall clock through the daylight-saving change after %s', (localTime, expectedTimes) => {
    const entries = buildTimeline(localTime).standard.slice(1, 4);
    expect(entries.map(({ startTimeMs }) => startTimeMs)).toEqual(expectedTimes.map(Date.parse));
  });

  it('ends after 14 days with the request to open the app', () => {
    expect(buildTimeline('2026-12-03T12:00').standard.at(-1)).toMatchObject({
      startTimeMs: Date.parse('2026-12-17T00:00'),
      content: { title: 'Откройте приложение, чтобы обновить', dayOfMonth: '', url: 'canonarch://day/today' },
    });
  });

  it('shows no day before Welcome is finished', () => {
    const { standard } = buildTimeline('2026-12-03T12:00', { welcomeDone: false });
    expect(standard.map(({ content }) => content.dayOfMonth)).toEqual(['']);
  });
});

describe('content', () => {
  it('prefers the default order of a downloaded day to the computed day', () => {
    const orders = {
      A: createOrderFixture(),
      B: createOrderFixture({ feastTitle: 'Второй чин', colour: 'green' }),
    };
    const cachedDays = [createDayFixture({ hasOrders: true, defaultOrder: 'B', orders })];
    expect(buildContent('2026-11-22T10:00', { cachedDays })).toMatchObject({
      title: 'Второй чин',
      colourName: 'Зелёный',
    });
  });

  it('replaces a long title with the short one', () => {
    expect(buildContent('2026-12-04T10:00').title).toBe('Введение во храм Богородицы');
  });

  it('reduces a short title that has a very long word', () => {
    const cachedDays = [createDayFixture({ shortTitle: 'Свт. Тарасия Константинопольского' })];
    expect(buildContent('2026-11-22T10:00', { cachedDays }).shortTitleScale).toBe(0.75);
  });

  it('keeps the first Epistle and the first Gospel of a long list', () => {
    expect(buildContent('2026-10-25T10:00').readings).toBe('Гал. 2:16–20 · Лк. 7:11–16');
  });

  it('gives the small widget the first Epistle and the first Gospel', () => {
    expect(buildContent('2026-10-25T10:00').readingLines).toEqual(['Гал. 2:16–20', 'Лк. 7:11–16']);
  });

  it('lists the readings of the Liturgy', () => {
    expect(buildContent('2026-12-04T10:00').readings).toBe('Евр. 9:1–7 · Лк. 10:38–42; 11:27–28');
  });

  it('lists the readings of the other services on a day without a Liturgy', () => {
    expect(buildContent('2024-04-08T10:00').readings).toContain('Ис. 14:24–32');
  });

  it('follows the language independently of the edition', () => {
    expect(buildContent('2026-12-03T19:00', { language: 'ro' })).toMatchObject({
      relativeDay: 'Mâine',
      colourName: 'Albastru',
      title: 'Введение во храм Богородицы',
    });
  });

  it('gives the Romanian edition its printed sign and no old-style date', () => {
    expect(buildContent('2026-12-25T10:00', { edition: 'ro', language: 'ro' })).toMatchObject({
      dateLine: 'Astăzi · 25 decembrie',
      shortTitle: expect.stringMatching(/^\(†\) Nașterea Domnului/) as string,
      feastSign: 0,
    });
  });

  it('follows the theme', () => {
    expect(buildContent('2026-12-04T10:00', { theme: 'church' }).palette.cardBackground).toBe('#18110A');
  });

  it('contains no value that a property list cannot store', () => {
    const json = JSON.stringify(buildTimeline('2026-04-01T10:00'), (_key, value: unknown) => value ?? null);
    expect(json).not.toContain('null');
  });
});

describe('feasts of the week', () => {
  function buildWeekLines(feastSigns: number[]): string[] {
    const cachedDays = listDates('2026-11-23', '2026-11-29').map((date, index) =>
      createDayFixture({ date, feastSign: feastSigns[index] ?? 0, shortTitle: `Память ${index + 1}` }),
    );
    return buildContent('2026-11-23T10:00', { cachedDays }).weekLines;
  }

  it('lists the three highest in date order', () => {
    expect(buildWeekLines([3, 0, 3, 3, 4, 0, 6])).toEqual([
      'Пн · Память 1',
      'Пт · Память 5',
      'Вс · Память 7',
    ]);
  });

  it('says so when there is none', () => {
    expect(buildWeekLines([0, 1, 2])).toEqual(['Больших праздников нет']);
  });
});
