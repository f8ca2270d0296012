import { z } from 'zod';

import { isIsoDate } from '../date/isoDate';

export const EDITIONS = ['ru', 'ro'] as const;
export const COLOURS = ['white', 'gold', 'red', 'blue', 'green', 'violet', 'black'] as const;
/** `fast` allows oil; `strict` does not. */
export const FASTS = ['none', 'dairy', 'fish', 'fast', 'strict'] as const;
export const ORDER_IDS = ['A', 'B', 'C', 'D'] as const;
export const SERVICE_KINDS = [
  'vespers',
  'compline',
  'midnightOffice',
  'matins',
  'hours',
  'typika',
  'liturgy',
] as const;

/** Values of `feastSign`, in ascending rank. */
export const FEAST_SIGN = {
  none: 0,
  sixStichera: 1,
  doxology: 2,
  polyeleos: 3,
  vigil: 4,
  great: 5,
  twelveGreat: 6,
} as const;

export const isoDateSchema = z.string().refine(isIsoDate, 'expected an existing date as YYYY-MM-DD');
export const editionSchema = z.enum(EDITIONS);
export const orderIdSchema = z.enum(ORDER_IDS);
const colourSchema = z.enum(COLOURS);
const serviceKindSchema = z.enum(SERVICE_KINDS);
const feastSignSchema = z.int().min(FEAST_SIGN.none).max(FEAST_SIGN.twelveGreat);

/** A sign as the Romanian calendar prints it; its colour is independent of the symbol. */
export const printedSignSchema = z.object({
  symbol: z.enum(['(†)', '†)', '†']),
  colour: z.enum(['red', 'black', 'blue']),
});

const sectionSchema = z.object({
  /** More than one when a single paragraph covers several services. */
  kinds: z.array(serviceKindSchema),
  servedOn: z.enum(['eve', 'day']),
  /** In the markup of `instructionMarkup.ts`. */
  html: z.string(),
});

const verseRangeSchema = z.object({
  /** USFM book code. */
  book: z.string(),
  startChapter: z.int(),
  startVerse: z.int(),
  endChapter: z.int(),
  endVerse: z.int(),
});

const readingSchema = z.object({
  kind: z.enum(['apostle', 'gospel', 'oldTestament']),
  service: serviceKindSchema,
  /** Display form in the edition's language, without the pericope number. */
  ref: z.string(),
  pericopeNumber: z.int().nullable(),
  /** Whose reading it is (ordinary, a saint's, transferred), in the edition's language. */
  label: z.string().nullable(),
  /** The condition under which it is read. */
  note: z.string().nullable(),
  /** Null when the reading belongs to every order, or when its order cannot be determined. */
  orderIds: z.array(orderIdSchema).nullable(),
  verseRanges: z.array(verseRangeSchema),
});

/** One commemoration, which can name several persons or none (an icon, an event). */
const daySaintSchema = z.object({
  id: z.string(),
  name: z.string(),
  served: z.boolean(),
  /** Ids of the bundled person records; empty when none is known. */
  personIds: z.array(z.string()).default([]),
  feastSign: feastSignSchema.default(FEAST_SIGN.none),
  printedSign: printedSignSchema.nullable().default(null),
});

/** Fields that an order replaces. On the day itself they are those of the default order. */
const feastFields = {
  feastTitle: z.string(),
  /** For widgets and lists; null when `feastTitle` has no shorter form. */
  shortTitle: z.string().nullable().default(null),
  serviceRank: z.string(),
  feastSign: feastSignSchema,
  colour: colourSchema,
};

const orderSchema = z.object({
  /** The order's subject in a word or two, without its letter. */
  label: z.string(),
  ...feastFields,
  servedSaintIds: z.array(z.string()),
  sections: z.array(sectionSchema),
});

const footnoteSchema = z.object({ id: z.string(), html: z.string() });

/** The wire format of one day. Unknown fields are ignored. */
export const dayEntrySchema = z.object({
  edition: editionSchema,
  date: isoDateSchema,
  oldStyleDate: z.string(),
  sourceType: z.enum(['official', 'generated']),
  sourceUrl: z.string().nullable(),
  weekTitle: z.string().nullable(),
  ...feastFields,
  printedSign: printedSignSchema.nullable().default(null),
  /** A change of vestments during the service. */
  colourNote: z.string().nullable(),
  fast: z.enum(FASTS),
  fastNote: z.string().nullable(),
  tone: z.int().min(1).max(8).nullable(),
  resurrectionGospel: z.int().min(1).max(11).nullable(),
  liturgyType: z.enum(['chrysostom', 'basil', 'presanctified', 'none']),
  /** The official header, rank paragraph and calendar notes, shared by all orders. */
  preambleHtml: z.string().nullable(),
  /** Empty when `hasOrders` is true. */
  sections: z.array(sectionSchema),
  hasOrders: z.boolean(),
  defaultOrder: orderIdSchema.nullable(),
  orders: z
    .object({ A: orderSchema, B: orderSchema, C: orderSchema.optional(), D: orderSchema.optional() })
    .nullable(),
  footnotes: z.array(footnoteSchema),
  readings: z.array(readingSchema),
  saints: z.array(daySaintSchema),
  /** 0 on a day that the device computed. */
  version: z.int().nonnegative(),
});

export type DayEntry = z.infer<typeof dayEntrySchema>;
export type DaySaint = z.infer<typeof daySaintSchema>;
export type Footnote = z.infer<typeof footnoteSchema>;
export type Order = z.infer<typeof orderSchema>;
export type PrintedSign = z.infer<typeof printedSignSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type VerseRange = z.infer<typeof verseRangeSchema>;
export type Colour = (typeof COLOURS)[number];
export type Edition = (typeof EDITIONS)[number];
export type Fast = (typeof FASTS)[number];
export type LiturgyType = DayEntry['liturgyType'];
export type OrderId = (typeof ORDER_IDS)[number];
export type ServiceKind = (typeof SERVICE_KINDS)[number];
