const STRESS_MARKS = /[\u0300\u0301\u00ad]/g;

/** Removes stress marks and soft hyphens and replaces ё with е. The letter case is unchanged. */
export function normalizeSpelling(text: string): string {
  return text
    .normalize('NFD')
    .replace(STRESS_MARKS, '')
    .normalize('NFC')
    .replace(/ё/g, 'е')
    .replace(/Ё/g, 'Е');
}

/** The lower-case words and numbers of `text`, whose spelling must already be normalized. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[а-яa-z0-9]+/g) ?? [];
}
