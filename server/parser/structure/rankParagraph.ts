import type { OrderId } from '../../../src/core/day/dayEntry';
import type { Paragraph } from '../markup/paragraph';
import { LEADING_LETTER, parseOrderLetter } from './orders';
import { matchOpening } from './serviceOpenings';

const RANK_WORDING = /^(?!На )[^:«]{0,120}(?:служб[аы]|бдение)/i;
const SHARED_WORDS = /(?:[а-я]{1,15} )?служб[аы]?/i;
const DECLARED_LETTER = /\(([АБВГAB])\)/;
const FURTHER_ORDER_LEAD = 'Приводим также';

/** In «Служба … шестеричная. Приводим также … (Б)», the regular service is order А without its letter. */
function addOmittedLetter(wording: string): string {
  const leadIndex = wording.indexOf(FURTHER_ORDER_LEAD);
  const isOmitted = leadIndex >= 0 && wording.search(DECLARED_LETTER) > leadIndex && !wording.includes('(А)');
  return isOmitted ? `${wording.slice(0, leadIndex)}(А). ${wording.slice(leadIndex)}` : wording;
}

/** In «полиелейных служб свт. N (Б) и прп. M (В)», the second clause shares the first one's words. */
function completeClause(clause: string, previousClause: string): string {
  const sharedWords = /служб|бдени/i.test(clause) ? undefined : SHARED_WORDS.exec(previousClause)?.[0];
  return sharedWords ? sharedWords + clause.replace(/^,?(?: и| или)?(?= )/, '') : clause;
}

/**
 * The clause that precedes each order's letter in «… (А). Приводим также … (Б).», in the printed order.
 * The first is the regular service.
 */
export function readDeclarations(body: Paragraph[]): Map<OrderId, string> {
  const declarations = new Map<OrderId, string>();
  for (const { wording, note } of body) {
    if (note) continue;
    // From the first service on, a letter in parentheses is an order of another day.
    if (LEADING_LETTER.test(wording) || matchOpening(wording)?.form === 'rubric') break;
    // The parts alternate: clause, letter, clause, letter.
    const parts = addOmittedLetter(wording).split(DECLARED_LETTER);
    for (let index = 1; index < parts.length; index += 2) {
      const id = parseOrderLetter(parts[index] ?? '');
      if (!id || declarations.has(id)) continue;
      declarations.set(id, completeClause(parts[index - 1] ?? '', [...declarations.values()].at(-1) ?? ''));
    }
  }
  return declarations;
}

/** The wording of the paragraph that says whose service it is and of which rank; empty if there is none. */
export function findRankWording(introduction: Paragraph[]): string {
  return introduction.find(({ note, wording }) => !note && RANK_WORDING.test(wording))?.wording ?? '';
}
