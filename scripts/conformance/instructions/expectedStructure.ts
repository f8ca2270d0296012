/**
 * The structure of each real day, model-labelled from its text. A section is `kinds@servedOn`; an order
 * is `id feastSign: sections`, and the default order has an asterisk.
 */
const WEEKDAY_SECTIONS = 'vespers@eve matins@day hours@day liturgy@day';
const VIGIL_SECTIONS = 'vespers@eve matins@eve hours@day liturgy@day';

export const EXPECTED_STRUCTURE: Record<string, string[]> = {
  '2022-08-22': [`3: ${WEEKDAY_SECTIONS}`],
  '2024-01-07': ['6: compline@eve matins@eve hours@day liturgy@day vespers@day'],
  '2024-06-30': [`0: ${VIGIL_SECTIONS}`],
  '2025-08-24': [`0: ${VIGIL_SECTIONS}`],
  '2026-01-06': ['0: vespers@eve matins@day hours@day typika@day vespers+liturgy@day'],
  '2026-03-11': ['0: compline@eve midnightOffice+matins+hours+typika@day vespers+liturgy@day'],
  '2026-04-12': ['6: midnightOffice@eve matins@day hours@day liturgy@day vespers@day compline@day'],
  '2026-10-05': [`0: ${WEEKDAY_SECTIONS}`],
  '2026-11-13': [`0: ${WEEKDAY_SECTIONS}`],
  '2026-11-18': [
    `A* 0: ${WEEKDAY_SECTIONS}`,
    `B 3: ${WEEKDAY_SECTIONS}`,
    `C 3: ${WEEKDAY_SECTIONS}`,
    `D 2: ${WEEKDAY_SECTIONS}`,
  ],
  '2026-11-22': [`A 3: ${VIGIL_SECTIONS}`, `B* 0: ${VIGIL_SECTIONS}`],
};
