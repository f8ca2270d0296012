import { ro, ru } from 'make-plural/cardinals';

/** `1 день`, `2 дня`, `5 дней`. */
export function formatRussianCount(count: number, one: string, few: string, many: string): string {
  return `${count} ${{ one, few, many, other: few }[ru(count)]}`;
}

/** `1 zi`, `2 zile`, `20 de zile`. */
export function formatRomanianCount(count: number, singular: string, plural: string): string {
  return `${count} ${{ one: singular, few: plural, other: `de ${plural}` }[ro(count)]}`;
}
