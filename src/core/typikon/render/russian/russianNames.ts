import { encode } from 'html-entities';

import type { FixedSource, Hymn, HymnKind, Source } from '../../hymn';
import { selectForm } from '../phraseBook';
import type { SubjectForms } from '../phraseBook';

type Agreement = 'masculine' | 'feminine' | 'plural';

const SUBJECT_FORMS: SubjectForms = {
  lord: 'праздника',
  cross: 'Креста',
  theotokos: 'Богородицы',
  angel: ['Архангела', 'Архангела', 'Бесплотных', 'Бесплотных'],
  forerunner: 'Предтечи',
  prophet: ['пророка', 'пророчицы', 'пророков', 'пророчиц'],
  apostle: ['апостола', 'святой', 'апостолов', 'святых'],
  equalToApostles: ['равноапостольного', 'равноапостольной', 'равноапостольных', 'равноапостольных'],
  hierarch: ['святителя', 'святой', 'святителей', 'святых'],
  greatMartyr: ['великомученика', 'великомученицы', 'великомучеников', 'великомучениц'],
  martyr: ['мученика', 'мученицы', 'мучеников', 'мучениц'],
  hieromartyr: ['священномученика', 'мученицы', 'священномучеников', 'мучениц'],
  monasticMartyr: ['преподобномученика', 'преподобномученицы', 'преподобномучеников', 'преподобномучениц'],
  passionBearer: ['страстотерпца', 'страстотерпицы', 'страстотерпцев', 'страстотерпиц'],
  confessor: ['исповедника', 'исповедницы', 'исповедников', 'исповедниц'],
  hieroconfessor: ['священноисповедника', 'исповедницы', 'священноисповедников', 'исповедниц'],
  monastic: ['преподобного', 'преподобной', 'преподобных', 'преподобных жен'],
  unmercenary: ['бессребреника', 'бессребреницы', 'бессребреников', 'бессребрениц'],
  rightBelieving: ['благоверного', 'благоверной', 'благоверных', 'благоверных'],
  foolForChrist: ['блаженного', 'блаженной', 'блаженных', 'блаженных'],
  righteous: ['праведного', 'праведной', 'праведных', 'праведных жен'],
  departed: 'усопших',
  other: ['святого', 'святой', 'святых', 'святых жен'],
};

const POSITION_FORMS: Record<'first' | 'second', SubjectForms['other']> = {
  first: ['первого', 'первой', 'первых', 'первых'],
  second: ['второго', 'второй', 'вторых', 'вторых'],
};

/** A genitive, or an adjective that agrees with the name of the hymn. */
const FIXED_SOURCES: Record<FixedSource, string | Record<Agreement, string>> = {
  resurrection: { masculine: 'воскресный', feminine: 'воскресная', plural: 'воскресные' },
  crossAndResurrection: 'Крестовоскресный',
  octoechos: 'Октоиха',
  octoechosTheotokos: 'Богородицы (Октоиха)',
  octoechosMartyrs: {
    masculine: 'Октоиха (мученичный)',
    feminine: 'Октоиха (мученична)',
    plural: 'Октоиха (мученичны)',
  },
  theotokos: 'Богородицы',
  menaion: 'Минеи',
  feast: 'праздника',
  forefeast: 'предпразднства',
  dedication: 'храма',
  weekday: 'дня',
  departed: { masculine: 'заупокойный', feminine: 'заупокойная', plural: 'заупокойные' },
  saintNicholas: 'свт. Николая',
  cross: 'Креста',
  forerunner: 'Предтечи',
  peterAndPaul: 'апп. Петра и Павла',
  fortyWomenMartyrs: 'святых жен',
  fathers: 'отцов',
  forefathers: 'праотцев',
  threeYouths: 'отроков',
  kinsmenOfTheLord: 'Богоотцев',
};

const HYMN_NOUNS: Record<HymnKind, string> = {
  sticheron: 'стихира',
  gospelSticheron: 'стихира евангельская',
  troparion: 'тропарь',
  kontakion: 'кондак',
  kontakionAndIkos: 'кондак и икос',
  sessionalHymn: 'седален',
  hypakoe: 'ипакои',
  exapostilarion: 'светилен',
  megalynarion: 'величание',
  prokeimenon: 'прокимен',
  greatProkeimenon: 'прокимен великий',
  communionHymn: 'причастен',
  irmos: 'задостойник',
  dogmatikon: 'догматик',
  theotokion: 'Богородичен',
  stavrotheotokion: 'Крестобогородичен',
  dailyTheotokion: 'Богородичен от меньших',
  dailyStavrotheotokion: 'Крестобогородичен от меньших',
};

const HYMN_AGREEMENTS: Partial<Record<HymnKind, Agreement>> = {
  sticheron: 'feminine',
  kontakionAndIkos: 'plural',
};

export function formatRussianSource(source: Source, agreement: Agreement): string {
  if (typeof source === 'string') {
    const forms = FIXED_SOURCES[source];
    return typeof forms === 'string' ? forms : forms[agreement];
  }
  if (source.label) return encode(source.label);
  const name = selectForm(SUBJECT_FORMS[source.subject], source);
  return source.position ? `${selectForm(POSITION_FORMS[source.position], source)} ${name}` : name;
}

export function formatRussianHymnName(
  { kind, source, gospelNumber }: Hymn & { kind: HymnKind },
  precedingKind?: HymnKind,
): string {
  if (gospelNumber) {
    if (kind === 'theotokion') return 'Богородичен воскресного ексапостилария';
    return kind === 'exapostilarion'
      ? `ексапостиларий воскресный ${gospelNumber}-й`
      : `${HYMN_NOUNS[kind]} ${gospelNumber}-я`;
  }
  if (!source) return HYMN_NOUNS[kind];
  if (kind === 'exapostilarion' && source === 'octoechos') return 'ексапостиларий Октоиха';
  const owner = formatRussianSource(source, HYMN_AGREEMENTS[kind] ?? 'masculine');
  return kind === 'sticheron' && precedingKind === kind ? owner : `${HYMN_NOUNS[kind]} ${owner}`;
}
