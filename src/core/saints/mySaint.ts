import { z } from 'zod';

import { normalizeSpelling } from './normalizeText';

export const RELATIONS = ['family', 'godchild', 'self'] as const;
export const MAX_LABEL_LENGTH = 60;

export type MySaintError = 'saintRequired' | 'labelRequired' | 'labelTooLong' | 'duplicate';

/** Includes the zero-width space and the direction marks that a name copied from Contacts carries. */
const WHITESPACE = /[\s\u200b\u200e\u200f\u202a-\u202e]+/g;

/** What the user enters. The message of each issue is a `MySaintError`. */
const draftSchema = z.object({
  saintId: z.string().min(1, 'saintRequired' satisfies MySaintError),
  personLabel: z
    .string()
    .overwrite((label) => label.normalize().replace(WHITESPACE, ' ').trim())
    .min(1, 'labelRequired' satisfies MySaintError)
    .refine((label) => [...label].length <= MAX_LABEL_LENGTH, 'labelTooLong' satisfies MySaintError),
  relation: z.enum(RELATIONS),
});

export const mySaintSchema = draftSchema.extend({ id: z.uuid(), createdAt: z.iso.datetime() });

export type MySaint = z.infer<typeof mySaintSchema>;
export type MySaintDraft = Omit<MySaint, 'createdAt'>;

function getDuplicateKey({ saintId, personLabel }: MySaintDraft): string {
  return `${saintId} ${normalizeSpelling(personLabel).toLowerCase().replace(WHITESPACE, '')}`;
}

/** Why `draft` cannot be saved among `entries`; empty when it can. An entry does not duplicate itself. */
export function validateMySaint(draft: MySaintDraft, entries: MySaint[]): MySaintError[] {
  const issues = draftSchema.safeParse(draft).error?.issues;
  if (issues) return issues.map(({ message }) => message as MySaintError);
  const key = getDuplicateKey(draft);
  return entries.some((entry) => entry.id !== draft.id && getDuplicateKey(entry) === key)
    ? ['duplicate']
    : [];
}

/** Adds `draft`, or replaces the entry with its id. Throws a RangeError when `draft` is invalid. */
export function upsertMySaint(entries: MySaint[], draft: MySaintDraft, currentTime: Date): MySaint[] {
  const errors = validateMySaint(draft, entries);
  if (errors.length > 0) throw new RangeError(`draft "${draft.id}" is invalid: ${errors.join(', ')}`);

  const storedEntry = entries.find(({ id }) => id === draft.id);
  const entry = mySaintSchema.parse({
    ...draft,
    createdAt: storedEntry?.createdAt ?? currentTime.toISOString(),
  });
  return storedEntry ? entries.map((other) => (other === storedEntry ? entry : other)) : [...entries, entry];
}
