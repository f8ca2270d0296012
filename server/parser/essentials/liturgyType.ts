import type { LiturgyType } from '../../../src/core/day/dayEntry';
import type { Paragraph } from '../markup/paragraph';

const LITURGY_STATEMENTS: [LiturgyType, RegExp][] = [
  ['presanctified', /^Литургия Преждеосвященных Даров\.$/],
  ['basil', /^Литургия (?:свт?\.|святителя) Василия Великого\.$/],
  ['chrysostom', /^Литургия (?:свт?\.|святителя) Иоанна Златоуст(?:а|ого)\.$/],
  ['none', /^Литурги[яи] (?:в этот день )?не (?:совершается|положено)\./],
];

/** The Liturgy that the paragraphs state outright; null when they state none or several. */
export function findStatedLiturgyType(paragraphs: Paragraph[]): LiturgyType | null {
  const statements = paragraphs.filter(({ wording }) => wording.startsWith('Литурги'));
  const [stated, ...others] = LITURGY_STATEMENTS.filter(([, pattern]) =>
    statements.some(({ wording }) => pattern.test(wording)),
  );
  return stated && others.length === 0 ? stated[0] : null;
}
