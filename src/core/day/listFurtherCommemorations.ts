import { matchCommemoration } from '../saints/matchCommemoration';
import { splitCommemorations } from '../saints/splitCommemorations';
import type { DayEntry, DaySaint } from './dayEntry';

function removeParentheses(name: string): string {
  const shortName = name.replace(/\s*\([^()]*\)/g, '');
  return shortName === name ? name : removeParentheses(shortName);
}

/** The commemorations that `feastTitle` does not name, without years: the served ones first, then by rank. */
export function listFurtherCommemorations({
  feastTitle,
  saints,
}: Pick<DayEntry, 'feastTitle' | 'saints'>): string[] {
  const candidates = saints.map((saint) => ({ ...saint, title: saint.name }));
  const titleIds = splitCommemorations(feastTitle).map((title) => matchCommemoration(title, candidates)?.id);
  const isInTitle = ({ id, name }: DaySaint) =>
    titleIds.includes(id) || feastTitle.includes(removeParentheses(name));
  return saints
    .filter((saint) => !isInTitle(saint))
    .sort(
      (first, second) => Number(second.served) - Number(first.served) || second.feastSign - first.feastSign,
    )
    .map(({ name }) => removeParentheses(name));
}
