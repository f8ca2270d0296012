import { z } from 'zod';

import { editionSchema } from '../day/dayEntry';
import { TEXT_SCALE } from './textScale';

export const LANGUAGES = ['ru', 'ro'] as const;
export const SERVER_IDS = ['europe', 'russia'] as const;
export const SERVER_CHOICES = ['auto', ...SERVER_IDS] as const;
export const THEME_NAMES = ['light', 'dark', 'church'] as const;
export const SCRIPTURE_TEXTS = ['slavonic', 'russian'] as const;
export const DEDICATIONS = ['lord', 'theotokos', 'saint'] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  edition: editionSchema,
  server: z.enum(SERVER_CHOICES),
  /** The server that answered the latest request. */
  activeServer: z.enum(SERVER_IDS).nullable(),
  theme: z.enum(THEME_NAMES),
  textScale: z.int().min(TEXT_SCALE.min).max(TEXT_SCALE.max).multipleOf(TEXT_SCALE.step),
  scriptureText: z.enum(SCRIPTURE_TEXTS),
  slavonicScript: z.enum(['church', 'civil']),
  /** The dedication of the user's church; null emphasises no paragraph. */
  dedication: z.enum(DEDICATIONS).nullable(),
  welcomeDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Dedication = (typeof DEDICATIONS)[number];
export type Language = (typeof LANGUAGES)[number];
export type ScriptureText = (typeof SCRIPTURE_TEXTS)[number];
export type ServerChoice = (typeof SERVER_CHOICES)[number];
export type ServerId = (typeof SERVER_IDS)[number];
export type ThemeName = (typeof THEME_NAMES)[number];

/** The values that Welcome proposes. `deviceLocale` is a language tag such as `ro-MD`. */
export function createDefaultSettings(deviceLocale: string): Settings {
  const language = /^ro([-_]|$)/i.test(deviceLocale) ? 'ro' : 'ru';
  return {
    language,
    edition: language,
    server: 'auto',
    activeServer: null,
    theme: 'light',
    textScale: TEXT_SCALE.min,
    scriptureText: 'slavonic',
    slavonicScript: 'church',
    dedication: null,
    welcomeDone: false,
  };
}
