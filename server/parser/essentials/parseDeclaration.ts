import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { splitSentences } from '../structure/splitSentences';
import { TITLE_SOURCE } from './saintNames';

/** One commemoration as a rank paragraph names it. */
interface Mention {
  /** In the genitive: «свт. Тихона, патриарха Московского», «апостолов». Can be empty. */
  text: string;
  feastSign: number | null;
}

const RANK_STEMS: [number, RegExp][] = [
  [FEAST_SIGN.none, /праздничного знака|без знака|аллилуйн/i],
  [FEAST_SIGN.sixStichera, /шестеричн/i],
  [FEAST_SIGN.doxology, /славословн/i],
  [FEAST_SIGN.polyeleos, /полиелейн/i],
  [FEAST_SIGN.vigil, /бденн|бдени/i],
];

/** Captures «полиелейной службы», «Служба», «всенощное бдение». */
const SERVICE_PHRASE =
  /(?<![а-я])((?:[а-я]{3,12}н(?:ая|ой|ые|ых|ое|ыми) (?:или )?){0,2}(?:служб(?:ами|ой|[аы])?|бдени[ея]))(?![а-я])/i;
const FURTHER_MENTION = new RegExp(`(?<=[а-я»)])(?:,? и|,) (?=${TITLE_SOURCE})(?!исп|бесср|страстотерп)`);
const MENTION_END =
  /^,|[();]|,? (?:не име|представля|шестеричн|славословн|полиелейн|бденн|соверша|в соединении|вместе с|мо[жг][еу]т|по [А-Я\d])/;
const MENTION_PADDING = /^(?:[ (]|в честь |с «Бог Господь[^»]{0,3}»)+|(?:,? (?:и|с|со|и со))?[,. ]{0,3}$/g;

const PARENTHESIS = / ?\(([^()]*)\)/g;
const RELEVANT_REMARK = new RegExp(`^(?:служб[аы] |без |шестеричн|славословн|полиелейн|${TITLE_SOURCE})`);
const TYPIKON_QUOTATION = /: «[^«»]*»/g;
const ALTERNATIVE = /мо[жг][еу]т |по желанию|если |в храм(?:е|ах) |приводим/i;
const OMISSION =
  /отменя[ею]тся|перенос[ия]тся|перенесен[аы]|опуска[ею]тся|не соверша|не по[ею]тся|на повечери/;

/** A rank paragraph is one or two sentences; the limit bounds the work on a malformed one. */
const MAX_DECLARATION_LENGTH = 2000;

/** The lowest rank that `text` names: «полиелейная или бденная» requires only the polyeleos. */
function findFeastSign(text: string): number | null {
  return RANK_STEMS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Removes citations of the Typikon, services that are not sung, and alternatives to the main service. */
function removeDigressions(declaration: string): string {
  const mainText = declaration
    .replace(PARENTHESIS, (text, remark: string) =>
      RELEVANT_REMARK.test(remark) && !OMISSION.test(remark) ? text : '',
    )
    .replace(TYPIKON_QUOTATION, '');
  const clauses = splitSentences(mainText)
    .flatMap((sentence) => sentence.split('; '))
    .filter((clause) => !OMISSION.test(clause));
  const mainIndex = clauses.findIndex((clause) => SERVICE_PHRASE.test(clause));
  return clauses.filter((clause, index) => index <= mainIndex || !ALTERNATIVE.test(clause)).join('; ');
}

/** True for the Lenten form of a weekday service in the minor fasts. */
export function declaresAlleluia(declaration: string): boolean {
  return /аллилуйн/i.test(declaration) && !declaration.includes('«Бог Господь');
}

/** Lists whose services a rank paragraph, or one order's clause of it, prescribes. */
export function parseDeclaration(declaration: string): Mention[] {
  // The parts alternate after the first: a service phrase, then the text up to the next one.
  const parts = removeDigressions(declaration.slice(0, MAX_DECLARATION_LENGTH)).split(SERVICE_PHRASE);
  const mentions: Mention[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    const [servicePhrase = '', subjectText = ''] = parts.slice(index, index + 2);
    const sharedSign = findFeastSign(servicePhrase) ?? findFeastSign(subjectText);
    for (const mentionText of subjectText.split(FURTHER_MENTION)) {
      const [text = ''] = mentionText.replace(MENTION_PADDING, '').split(MENTION_END, 1);
      mentions.push({
        text: text.replace(MENTION_PADDING, ''),
        feastSign: findFeastSign(mentionText) ?? sharedSign,
      });
    }
  }
  return mentions;
}
