import { z } from 'zod';

import { recordIdSchema } from '../calendar/commemorationRecord';
import { SANCTITY_TITLES } from './sanctity';
import type { Sanctity } from './sanctity';

const nameSchema = z.string().regex(/^[А-Я][а-я]+$/);

/** One line of `data/persons/`. Text is in the nominative. Tests validate the files; the app imports the types only. */
export const personRecordSchema = z.strictObject({
  /** Stored in users' files, so it never changes. */
  id: recordIdSchema,
  name: nameSchema,
  /** What follows the name: «Радонежский», «Златоуст», a surname, or a monastic's surname in parentheses. */
  epithet: z.string().min(1).optional(),
  /** Ministry, occupation or kinship: «архиепископ Мир Ликийских». */
  office: z.string().min(1).optional(),
  gender: z.enum(['male', 'female']),
  sanctity: z.enum(Object.keys(SANCTITY_TITLES) as Sanctity[]),
  /** The year or the century of death: «1392», «ок. 335», «IV–V», «IX до Р. Х.». */
  year: z
    .string()
    .regex(/[\dIVX]/)
    .optional(),
  otherNames: z
    .array(
      z.strictObject({
        name: nameSchema,
        kind: z.enum(['variant', 'secular', 'baptismal', 'monastic', 'schema']),
      }),
    )
    .min(1)
    .optional(),
  /** Ids of the commemorations that name the person, the principal one first. */
  memorials: z.array(recordIdSchema).min(1),
});

export type Person = z.infer<typeof personRecordSchema>;
export type Gender = Person['gender'];
export type OtherName = NonNullable<Person['otherNames']>[number];
