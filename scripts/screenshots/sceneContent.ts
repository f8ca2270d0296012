import { computeDay } from '../../src/core/calendar/computeDay';
import type { IsoDate } from '../../src/core/date/isoDate';
import type { DayEntry, Edition } from '../../src/core/day/dayEntry';
import { ROMANIAN_EDITION_RANGE } from '../../src/core/day/editionRange';
import { generateDay } from '../../src/core/typikon/generateDay';
import type { LaunchOptions } from '../../test/e2e/support/PreviewApp';
import { createDayFixture, createOrderFixture } from '../../test/fixtures/createDayFixture';
import { createReadingFixture } from '../../test/fixtures/createReadingFixture';

export type SceneContent = Pick<LaunchOptions, 'days' | 'scriptureDirectory'>;

/** The published days of the Russian edition. */
export const SCENE_DATES = {
  greatFriday: '2026-04-10',
  greatSaturday: '2026-04-11',
  pascha: '2026-04-12',
  longestTitle: '2026-09-17',
  fourOrders: '2026-11-18',
  twoOrders: '2026-11-22',
  greatFeast: '2026-12-04',
};

/** A published day of the Romanian edition. */
export const ROMANIAN_DATE = '2026-11-12';
export const UNPUBLISHED_DATE = '2026-12-19';

/** A day with generated text, or with fixture text when the generator has no plan for `date`. */
function createDay(edition: Edition, date: IsoDate): DayEntry {
  const { sections, footnotes } = createDayFixture();
  const day = generateDay(edition, date) ?? { ...computeDay(edition, date), sections, footnotes };
  return { ...day, version: 1 };
}

/** The generator yields at most two orders. */
function addTwoOrders(day: DayEntry): DayEntry {
  const addedOrders = {
    C: createOrderFixture({ label: 'Священномученику' }),
    D: createOrderFixture({ label: 'Отцам Поместного Собора' }),
  };
  return { ...day, orders: day.orders && { ...day.orders, ...addedOrders } };
}

/** The days of all scenes, without any official text. */
export function createSceneDays(): DayEntry[] {
  const russianDays = Object.values(SCENE_DATES)
    .map((date) => createDay('ru', date))
    .map((day) => (day.date === SCENE_DATES.fourOrders ? addTwoOrders(day) : day));
  const { firstDate, lastDate } = ROMANIAN_EDITION_RANGE;
  return [...russianDays, ...[firstDate, ROMANIAN_DATE, lastDate].map((date) => createDay('ro', date))];
}

/** Content that needs no third-party data: the default day reads only verses of the Scripture fixtures. */
export function createFixtureContent(): SceneContent {
  const readings = [
    createReadingFixture('EPH 4:1-3', { pericopeNumber: 224 }),
    createReadingFixture('LUK 8:56-9:1', { pericopeNumber: 39 }),
  ];
  return {
    days: createSceneDays().map((day) => (day.date === SCENE_DATES.twoOrders ? { ...day, readings } : day)),
  };
}
