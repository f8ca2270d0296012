import { encode } from 'html-entities';

import { formatFeminineOrdinal } from '../../../calendar/romanian/ordinals';
import type { FixedSource, Hymn, HymnKind, Source } from '../../hymn';
import { selectForm } from '../phraseBook';
import type { SubjectForms } from '../phraseBook';

/** The possessive article, which agrees with the hymn: a stihiră, al tropar, ale stihiri. */
type Article = 'a' | 'al' | 'ale';

const SUBJECT_FORMS: SubjectForms = {
  lord: 'praznicului',
  cross: 'Sfintei Cruci',
  theotokos: 'Maicii Domnului',
  angel: ['arhanghelului', 'arhanghelului', 'arhanghelilor', 'arhanghelilor'],
  forerunner: 'Înaintemergătorului',
  prophet: ['prorocului', 'prorociței', 'prorocilor', 'prorocițelor'],
  apostle: ['apostolului', 'sfintei', 'apostolilor', 'sfintelor'],
  equalToApostles: [
    'sfântului întocmai cu apostolii',
    'sfintei întocmai cu apostolii',
    'sfinților întocmai cu apostolii',
    'sfintelor întocmai cu apostolii',
  ],
  hierarch: ['ierarhului', 'sfintei', 'ierarhilor', 'sfintelor'],
  greatMartyr: ['marelui mucenic', 'marii mucenițe', 'marilor mucenici', 'marilor mucenițe'],
  martyr: ['mucenicului', 'muceniței', 'mucenicilor', 'mucenițelor'],
  hieromartyr: ['sfințitului mucenic', 'muceniței', 'sfințiților mucenici', 'mucenițelor'],
  monasticMartyr: ['cuviosului mucenic', 'cuvioasei mucenițe', 'cuvioșilor mucenici', 'cuvioaselor mucenițe'],
  passionBearer: ['pătimitorului', 'pătimitoarei', 'pătimitorilor', 'pătimitoarelor'],
  confessor: ['mărturisitorului', 'mărturisitoarei', 'mărturisitorilor', 'mărturisitoarelor'],
  hieroconfessor: [
    'sfințitului mărturisitor',
    'mărturisitoarei',
    'sfințiților mărturisitori',
    'mărturisitoarelor',
  ],
  monastic: ['cuviosului', 'cuvioasei', 'cuvioșilor', 'cuvioaselor'],
  unmercenary: ['doctorului fără de arginți', 'sfintei', 'doctorilor fără de arginți', 'sfintelor'],
  rightBelieving: ['binecredinciosului', 'binecredincioasei', 'binecredincioșilor', 'binecredincioaselor'],
  foolForChrist: ['fericitului', 'fericitei', 'fericiților', 'fericitelor'],
  righteous: ['dreptului', 'dreptei', 'drepților', 'dreptelor'],
  departed: 'celor adormiți',
  other: ['sfântului', 'sfintei', 'sfinților', 'sfintelor'],
};

const POSITION_FORMS: Record<'first' | 'second', SubjectForms['other']> = {
  first: ['primului sfânt', 'primei sfinte', 'primilor sfinți', 'primelor sfinte'],
  second: ['celui de-al doilea sfânt', 'celei de-a doua sfinte', 'celorlalți sfinți', 'celorlalte sfinte'],
};

/** A genitive, or a book after "din", which takes no article. */
const FIXED_SOURCES: Record<FixedSource, string> = {
  resurrection: 'Învierii',
  crossAndResurrection: 'Crucii și al Învierii',
  octoechos: 'din Octoih',
  octoechosTheotokos: 'Născătoarei din Octoih',
  octoechosMartyrs: 'mucenicilor din Octoih',
  theotokos: 'Născătoarei de Dumnezeu',
  menaion: 'din Minei',
  feast: 'praznicului',
  forefeast: 'înainte-prăznuirii',
  dedication: 'hramului',
  weekday: 'zilei',
  departed: 'morților',
  saintNicholas: 'Sfântului Nicolae',
  cross: 'Sfintei Cruci',
  forerunner: 'Înaintemergătorului',
  peterAndPaul: 'Sfinților Petru și Pavel',
  fortyWomenMartyrs: 'celor 40 de mucenițe',
  fathers: 'Sfinților Părinți',
  forefathers: 'Sfinților Strămoși',
  threeYouths: 'celor trei tineri',
  kinsmenOfTheLord: 'dumnezeieștilor Părinți',
};

/** The articled noun and its possessive article. A theotokion has neither: it agrees with the hymn before it. */
const HYMN_NOUNS: Record<HymnKind, [noun: string, article: Article] | string> = {
  sticheron: ['stihira', 'a'],
  gospelSticheron: ['stihira Evangheliei', 'a'],
  troparion: ['troparul', 'al'],
  kontakion: ['condacul', 'al'],
  kontakionAndIkos: ['condacul și icosul', 'ale'],
  sessionalHymn: ['sedealna', 'a'],
  hypakoe: ['ipacoiul', 'al'],
  exapostilarion: ['luminânda', 'a'],
  megalynarion: ['Mărimurile', 'ale'],
  prokeimenon: ['prochimenul', 'al'],
  greatProkeimenon: ['prochimenul cel mare', 'al'],
  communionHymn: ['chinonicul', 'al'],
  irmos: ['Axionul', 'al'],
  dogmatikon: ['Dogmatica', 'a'],
  theotokion: 'Născătoarei',
  stavrotheotokion: 'Crucii și a Născătoarei',
  dailyTheotokion: 'Născătoarei din ziua de rând',
  dailyStavrotheotokion: 'Crucii și a Născătoarei din ziua de rând',
};

export function formatRomanianSource(source: Source): string {
  if (typeof source === 'string') return FIXED_SOURCES[source];
  if (source.label) return encode(source.label);
  return selectForm(
    source.position ? POSITION_FORMS[source.position] : SUBJECT_FORMS[source.subject],
    source,
  );
}

function isBook(source: Source): boolean {
  return source === 'octoechos' || source === 'menaion';
}

/** For a genitive that does not directly follow its articled noun. */
export function formatSourceWithArticle(article: Article, source: Source): string {
  return isBook(source) ? formatRomanianSource(source) : `${article} ${formatRomanianSource(source)}`;
}

function formatTheotokion(name: string, source: Source | undefined, precedingKind?: HymnKind): string {
  const article = precedingKind === 'troparion' ? 'al' : 'a';
  const origin =
    source && (isBook(source) || source === 'resurrection') ? ` ${formatRomanianSource(source)}` : '';
  return `${article} ${name.replace(' și a ', ` și ${article} `)}${origin}`;
}

export function formatRomanianHymnName(
  { kind, source, gospelNumber }: Hymn & { kind: HymnKind },
  precedingKind?: HymnKind,
): string {
  const forms = HYMN_NOUNS[kind];
  if (typeof forms === 'string') return formatTheotokion(forms, source, precedingKind);
  const [noun, article] = forms;
  if (gospelNumber)
    return `${noun} ${formatFeminineOrdinal(gospelNumber)}${source ? ` ${formatSourceWithArticle(article, source)}` : ''}`;
  if (!source) return noun;
  return kind === precedingKind && !isBook(source)
    ? formatSourceWithArticle(article, source)
    : `${noun} ${formatRomanianSource(source)}`;
}
