import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { capitalizeText } from '../../../src/core/utils/capitalizeText';
import { declaresAlleluia } from './parseDeclaration';
import { listProperNames } from './saintNames';

interface LabelSource {
  declaration: string;
  /** The served commemorations as the rank paragraph names them, the principal one first. */
  mentionTexts: string[];
  feastSign: number;
}

/** From a genitive ending to the dative; the first that matches applies. */
const DATIVE_ENDINGS: [RegExp, string][] = [
  [/(?<=ии|ой|ови|ли)$/, ''],
  [/(?<=[ое])го$/, 'му'],
  [/(?<=[ыи])х$/, 'м'],
  [/(?<=иц)$|[ое]в$/, 'ам'],
  [/(?<=ел)ей$/, 'ям'],
  [/а$/, 'у'],
  [/я$/, 'ю'],
  [/[ыи]$/, 'е'],
];

const GROUP_LABELS: Record<string, string> = {
  'апп.': 'Апостолам',
  'бессрр.': 'Бессребреникам',
  'блгвв.': 'Благоверным',
  'мцц.': 'Мученицам',
  'мчч.': 'Мученикам',
  'правв.': 'Праведным',
  'прмцц.': 'Преподобномученицам',
  'прмчч.': 'Преподобномученикам',
  'прпп.': 'Преподобным',
  'равноапп.': 'Равноапостольным',
  'свв.': 'Святым',
  'свтт.': 'Святителям',
  'сщмчч.': 'Священномученикам',
};

const RANK_LABELS = ['Без знака', 'Шестеричная', 'Славословная', 'Полиелейная'];
const ABBREVIATION = /(?<![А-Яа-я])[а-я]+\./;
const ICON = /(?<![а-я])иконы?(?![а-я])/i;
const ICON_NAME = /икон[^«]*«([^»]+)»|([А-Я][а-я]+(?:-[А-Я][а-я]+)?ой) икон|икон.* ([А-Я][а-я]+[сц]кой)/;
const SYNAXIS = /^(?:Собора|Всех) /i;
const GROUP_NOUN =
  /[а-я]*(?:мучеников|мучениц|апостольных)|святых|преподобных|святителей|апостолов|старцев|отц[ое]в/i;
const EVENT_NOUN = /^[А-Яа-я][а-я]+(?:ни|ти|ств)[ая](?![а-я])/;
const RELICS_EVENT = /^\S+ (?:\S+ )?мощей /;

function declineToDative(word: string): string {
  const [ending, dativeEnding] = DATIVE_ENDINGS.find(([pattern]) => pattern.test(word)) ?? [/$/, ''];
  return word.replace(ending, dativeEnding);
}

function formatIconLabel(mentionText: string): string {
  const [, quotedName, ...adjectives] = ICON_NAME.exec(mentionText) ?? [];
  if (quotedName) return `Иконе „${quotedName}“`;
  const adjective = adjectives.find(Boolean);
  return adjective ? `${adjective} иконе` : 'Богородице';
}

/** «Собора Тверских святых» gives «Тверским святым». */
function formatSynaxisLabel(mentionText: string): string | null {
  const noun = GROUP_NOUN.exec(mentionText)?.[0];
  const adjective = listProperNames(mentionText).find((name) => name.endsWith('их'));
  return noun ? [adjective ?? [], noun].flat().map(declineToDative).join(' ') : null;
}

/** «свт. Тихона, патриарха Московского» gives «Свт. Тихону». */
function formatSubjectLabel(fullText: string): string {
  const mentionText = fullText.replace(RELICS_EVENT, '');
  if (ICON.test(mentionText)) return formatIconLabel(mentionText);
  if (/^(?:(?:свв\.|святых) )?отц[ое]в.* Собор/i.test(mentionText)) return 'Отцам Собора';
  const synaxisLabel = SYNAXIS.test(mentionText) ? formatSynaxisLabel(mentionText) : null;
  if (synaxisLabel) return synaxisLabel;

  const [name = ''] = listProperNames(mentionText);
  const titles = name === '' ? mentionText : mentionText.slice(0, mentionText.indexOf(name));
  const noun = EVENT_NOUN.exec(mentionText)?.[0] ?? GROUP_NOUN.exec(titles)?.[0];
  if (noun) return declineToDative(noun);
  const abbreviation = ABBREVIATION.exec(titles)?.[0];
  if (abbreviation) return GROUP_LABELS[abbreviation] ?? `${abbreviation} ${declineToDative(name)}`;
  return declineToDative(name || titles.slice(titles.lastIndexOf(' ') + 1));
}

function formatRankLabel({ feastSign }: LabelSource): string {
  return RANK_LABELS[feastSign] ?? 'Бденная';
}

function formatPrincipalLabel(order: LabelSource): string {
  const { declaration, mentionTexts, feastSign } = order;
  if (declaresAlleluia(declaration)) return 'Аллилуйная';
  if (declaration.includes('«Бог Господь')) return 'С „Бог Господь“';
  if (/воскресн/i.test(declaration) && feastSign < FEAST_SIGN.doxology) return 'Воскресная';
  return mentionTexts[0] ? formatSubjectLabel(mentionTexts[0]) : formatRankLabel(order);
}

/** «Иоанну и Тихону» for a combined service. */
function formatCombinedLabel(order: LabelSource): string {
  const [firstText, secondText] = order.mentionTexts;
  if (!firstText) return formatRankLabel(order);
  if (!secondText) return formatSubjectLabel(firstText);
  return [firstText, secondText]
    .map((text) => (ICON.test(text) ? 'иконе' : formatSubjectLabel(text).replace(/^\S+\. /, '')))
    .join(' и ');
}

/** «Иоанну Тобольскому» for namesakes. */
function formatEpithetLabel(order: LabelSource): string {
  const names = listProperNames(order.mentionTexts[0] ?? '').slice(0, 2);
  const separator = order.mentionTexts[0]?.includes(names.join(' и ')) ? ' и ' : ' ';
  return names.map(declineToDative).join(separator) || formatRankLabel(order);
}

const LABEL_FORMATS = [formatPrincipalLabel, formatCombinedLabel, formatRankLabel, formatEpithetLabel];

/** Names each order by its subject, in the first format that tells it from the day's other orders. */
export function createOrderLabels(orders: LabelSource[]): string[] {
  const labels: string[] = [];
  for (const order of orders) {
    const label =
      LABEL_FORMATS.filter((format) =>
        orders.every((other) => other === order || format(other) !== format(order)),
      )
        .map((format) => capitalizeText(format(order)))
        .find((candidate) => !labels.includes(candidate)) ?? `Вариант ${labels.length + 1}`;
    labels.push(label);
  }
  return labels;
}
