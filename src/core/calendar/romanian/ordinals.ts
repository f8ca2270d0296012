/** The ordinal that follows a feminine noun: „Duminica întâi”, „Evanghelia a 7-a”. */
export function formatFeminineOrdinal(number: number): string {
  return number === 1 ? 'întâi' : `a ${number}-a`;
}
