import { z } from 'zod';

import { loadMonthCommemorations } from '../../calendar/romanian/loadCommemorations';
import { loadAllCommemorations } from '../../calendar/russian/loadCommemorations';
import { EDITIONS, FEAST_SIGN } from '../../day/dayEntry';
import type { Edition } from '../../day/dayEntry';
import type { MenaionService, MenaionVolume } from '../menaion';
import { USAGES } from '../usage';

const toneSchema = z.int().min(1).max(8);
const hymnSchema = z
  .strictObject({ tone: toneSchema, incipit: z.string().regex(/^\p{Lu}[^«»"<>]*[\p{L}!?]$/u) })
  .partial();
const sticheraSchema = z
  .strictObject({
    tones: z.array(toneSchema),
    count: z.int(),
    addedSticheron: hymnSchema,
    glory: hymnSchema.nullable(),
    bothNow: hymnSchema,
  })
  .partial();

const serviceSchema = z
  .strictObject({
    label: z.string(),
    name: z.string(),
    optionalRank: z.enum(FEAST_SIGN),
    sticheronCount: z.literal([6, 8]),
    canonCounts: z.array(z.int()),
    hasTwoCanons: z.boolean(),
    lordIHaveCried: sticheraSchema,
    litia: sticheraSchema,
    aposticha: sticheraSchema,
    praises: sticheraSchema,
    matinsAposticha: sticheraSchema,
    troparion: hymnSchema.nullable(),
    closesTroparia: z.boolean(),
    kontakion: hymnSchema.nullable(),
    hasIkos: z.boolean(),
    canon: hymnSchema,
    sessionalHymn: hymnSchema,
    hasHypakoe: z.boolean(),
    hasExapostilarion: z.boolean(),
    matinsProkeimenon: hymnSchema,
    gospelSticheron: hymnSchema,
    hasBeatitudes: z.boolean(),
    beatitudesOde: z.int().min(1).max(9),
    prokeimenon: hymnSchema.nullable(),
    communionHymn: hymnSchema,
  } satisfies Record<keyof MenaionService, z.ZodType>)
  .partial();

function listVolumes(edition: Edition): MenaionVolume[] {
  const { monthLoaders, loadMovable } = USAGES[edition].menaion;
  return [...monthLoaders, loadMovable].map((loadVolume) => loadVolume());
}

it.each(EDITIONS)('has well-formed Menaion facts in edition %s', (edition) => {
  const result = z.array(z.record(z.string(), serviceSchema)).safeParse(listVolumes(edition));
  expect(result.error?.issues).toBeUndefined();
});

function listUnknownKeys(edition: Edition, commemorationIds: string[]): string[] {
  const keys = listVolumes(edition).flatMap((volume) => Object.keys(volume));
  return keys.filter((key) => !commemorationIds.includes(key) && !/^(\d\d-\d\d|sunday\w+)$/.test(key));
}

it('keys every Russian service by a commemoration, a date or a special Sunday', () => {
  const ids = ['all-russian-saints-sunday', ...loadAllCommemorations().map(({ id }) => id)];
  expect(listUnknownKeys('ru', ids)).toEqual([]);
});

it('keys every Romanian service by a commemoration, a date or a special Sunday', () => {
  const records = Array.from({ length: 12 }, (_, index) => loadMonthCommemorations(index + 1)).flat();
  expect(
    listUnknownKeys(
      'ro',
      records.map(({ id }) => id),
    ),
  ).toEqual([]);
});
