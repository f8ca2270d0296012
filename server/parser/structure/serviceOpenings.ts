import { SERVICE_KINDS } from '../../../src/core/day/dayEntry';
import type { ServiceKind } from '../../../src/core/day/dayEntry';
import { splitSentences } from './splitSentences';

export interface Opening {
  /** The service that the paragraph opens. */
  kind: ServiceKind;
  /** Every service that the paragraph covers, `kind` first. */
  kinds: ServiceKind[];
  /**
   * - `rubric`: «На утрене…»
   * - `heading`: «Утреня.»
   * - `singleHour`: «9-й час…», which also begins Vespers and lines of tables
   * - `narrative`: «…начинается великая вечерня», anywhere in the first sentence
   */
  form: 'rubric' | 'heading' | 'singleHour' | 'narrative';
}

/** Every grammatical case of each service's name. `\b` does not apply to Cyrillic. */
const SERVICE_NOUNS: Record<ServiceKind, string> = {
  vespers: 'вечерн(?:ей|[яеию])',
  compline: 'повечери(?:ем|[еия])',
  midnightOffice: 'полунощниц(?:ей|[аеуы])',
  matins: 'утрен(?:ей|[яеию])',
  hours: 'час(?:ами|ах|ов|[ые])',
  typika: 'изобразительны(?:ми|х)?',
  liturgy: 'литурги(?:ей|[яию])',
};
const NOUN = `(?:${Object.values(SERVICE_NOUNS).join('|')})(?![а-я])`;
const NOUN_BY_KIND = new RegExp(
  `(?<![а-я])(?:${SERVICE_KINDS.map((kind) => `(${SERVICE_NOUNS[kind]})`).join('|')})(?![а-я])`,
  'gi',
);
const ADJECTIVE = '(?:велик|мал|вседневн|великопостн|пасхальн|царск|божественн|воскресн|субботн)[а-я]{2,3} ';
const HOUR_NUMBERS = '(?:\\d-м(?:,| и)? ){1,4}';
/** What can follow a name in a list: «часы 3-й и 6-й (см. в Триоди) и изобразительны». */
const QUALIFIER = '(?:(?:,| и)? \\d-й){0,4}(?: \\(см\\. [^()]*\\))?';
const SERVICE = `(?:${ADJECTIVE}|${HOUR_NUMBERS})?${NOUN}${QUALIFIER}`;
const SERVICE_LIST = `${SERVICE}(?:(?:,| и| и на| \\(?(?:в соединении |соединяется )?с) ${SERVICE}){0,6}`;
const NOMINATIVE = `(?=(?:${ADJECTIVE})?(?:вечерн[яю]|повечерие|полунощниц[ау]|утрен[яю]|часы|изобразительны|литургия))`;

/** Each pattern captures the names of the services. */
const OPENING_PATTERNS = (
  [
    ['singleHour', `^(?:На 9-м часе|[1369]-й час(?![а-я])|Час [1369]-й)`],
    ['narrative', `^.{0,40}пасхальных часов (?:совершается )?за (${SERVICE})`],
    ['rubric', `^(?:На|Кондаки на|Порядок кондаков на) (${SERVICE_LIST})`],
    ['heading', `^(?:Чин |Последование |${NOMINATIVE})(${SERVICE_LIST})`],
    ['heading', `^Подробное изложение (?:общего )?порядка (?:богослужения )?(${SERVICE_LIST})`],
    [
      'narrative',
      `^(?:Начало|Перед началом|После начального возгласа|Порядок(?: тропарей и кондаков)?) (${SERVICE})`,
    ],
    ['narrative', `^(?:Затем|По 9-м часе) (?:сразу )?(?:– )?${NOMINATIVE}(${SERVICE_LIST})`],
    ['narrative', `^Во? Велик\\S+ \\S+ ${NOMINATIVE}(${SERVICE_LIST}) соверша`],
    ['narrative', `состо(?:ит|ящее) из (${SERVICE})`],
    [
      'narrative',
      `(?<!не )(?:соверша[ею]тся|начина[ею]тся|служится) (?:последование |чтение )?(${SERVICE_LIST})`,
    ],
  ] as const
).map(([form, source]) => ({ form, pattern: new RegExp(source, 'i') }));

/** An opening stands within this many characters of the paragraph's start. */
const MAX_OPENING_LENGTH = 300;
const ANY_SERVICE_STEM = /вечер|полунощ|утрен|час|изобразит|литурги/i;
const QUOTATION = /: «.*/;
const NEGATION = /^[^.(]{0,80}(?: не (?:соверша|положен|полага|служит|бывает|присоедин)| нет\.)/;
const VESPERAL_LITURGY =
  /начинается (?:великой )?вечерней|вечерн[еия].*(?:начинается Литургия|в соединении с Литургией)/;
/** A Lenten weekday lists the kathismata of several services in one paragraph. */
const FURTHER_KATHISMA_RUBRIC = new RegExp(`[.;] на ${SERVICE}(?= (?:– )?кафизм)`, 'gi');

export function listNamedServices(text: string): ServiceKind[] {
  const kinds = [...text.matchAll(NOUN_BY_KIND)].flatMap((match) =>
    SERVICE_KINDS.filter((_, index) => match[index + 1] !== undefined),
  );
  return [...new Set(kinds)];
}

/** The service that a paragraph opens by its wording alone, or null. */
export function matchOpening(wording: string): Opening | null {
  const start = wording.slice(0, MAX_OPENING_LENGTH);
  if (!ANY_SERVICE_STEM.test(start)) return null;
  const [sentence = ''] = splitSentences(start.replace(QUOTATION, ''));

  for (const { form, pattern } of OPENING_PATTERNS) {
    const match = pattern.exec(sentence);
    if (!match) continue;
    if (form !== 'rubric' && form !== 'narrative' && NEGATION.test(start)) return null;
    if (form === 'singleHour') return { kind: 'hours', kinds: ['hours'], form };

    const furtherRubrics = wording.match(FURTHER_KATHISMA_RUBRIC) ?? [];
    const kinds = listNamedServices([match[1], ...furtherRubrics].join(' '));
    if ((kinds[0] === 'vespers' || kinds[0] === 'liturgy') && VESPERAL_LITURGY.test(sentence)) {
      return { kind: 'vespers', kinds: ['vespers', 'liturgy'], form };
    }
    return kinds[0] ? { kind: kinds[0], kinds, form } : null;
  }
  return null;
}
