/** The limits of the text size setting, in percent. Apart from the schema, so that the document script bundles no zod. */
export const TEXT_SCALE = { min: 100, max: 200, step: 10 } as const;
