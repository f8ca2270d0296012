import { formatFeminineOrdinal } from '../../../calendar/romanian/ordinals';
import type { Weekday } from '../../../date/dayNumber';
import type { Dedication } from '../../../settings/settings';
import type { Source } from '../../hymn';
import type { SticheraSlot } from '../../menaion';
import type { BeatitudesGroup, Canon, ServiceId, SourceListId } from '../../servicePlan';
import { joinList } from '../phraseBook';
import type { PhraseBook } from '../phraseBook';
import { ROMANIAN_INCIPITS } from './romanianIncipits';
import { formatRomanianHymnName, formatRomanianSource, formatSourceWithArticle } from './romanianNames';
import { ROMANIAN_RUBRICS } from './romanianRubrics';

const STICHERA_SLOTS: Record<SticheraSlot, string> = {
  lordIHaveCried: 'la <i>Doamne, strigat-am...</i> se pun',
  litia: 'la Litie,',
  aposticha: 'la Stihoavnă,',
  praises: 'la Laude se pun',
  matinsAposticha: 'la Stihoavnă,',
};

/** By the weekday that the evening begins. */
const EVENINGS: Record<Weekday, string> = {
  0: 'sâmbătă',
  1: 'duminică',
  2: 'luni',
  3: 'marți',
  4: 'miercuri',
  5: 'joi',
  6: 'vineri',
};

const SERVICE_OPENINGS: Record<ServiceId, (evening: string) => string> = {
  vespers: (evening) => `<b>La Vecernie</b> (${evening} seara),`,
  greatVespers: (evening) => `<b>La Vecernia mare</b> (${evening} seara),`,
  anticipatedVespers: () => '<b>Vecernia mare</b>',
  greatCompline: (evening) => `<b>La Pavecernița mare</b> (${evening} seara),`,
  matins: () => '<b>La Utrenie</b>,',
  matinsAtVigil: () => '<b>La Utrenie</b>,',
  hours: () => '<b>La Ceasuri</b>,',
  royalHours: () => '<b>La Ceasurile împărătești</b>,',
  liturgyOfChrysostom: () => '<b>La Liturghie</b> (a Sfântului Ioan Gură de Aur),',
  liturgyOfBasil: () => '<b>La Liturghie</b> (a Sfântului Vasile cel Mare),',
  noLiturgy: () => '<b>Sfânta Liturghie</b>',
  vesperalLiturgy: () =>
    '<b>La Vecernia mare</b> a praznicului, unită cu <b>Liturghia</b> Sfântului Vasile cel Mare,',
  vespersOfFeast: () => '<b>La Vecernia mare</b> a praznicului, săvârșită despărțit de Liturghie,',
};

const BORROWED_STICHERA = {
  aposticha: 'de la Stihoavna Vecerniei',
  matinsAposticha: 'de la Stihoavna Utreniei',
};

const DEDICATION_NAMES: Record<Dedication, string> = {
  lord: 'Mântuitorului',
  theotokos: 'Maicii Domnului',
  saint: 'unui sfânt',
};

/** By `FEAST_SIGN`. */
const RANK_NAMES = [
  'de rând',
  'pe șase',
  'cu Doxologie mare',
  'cu polieleu',
  'cu priveghere',
  'de praznic mare, cu priveghere',
  'de praznic împărătesc',
];

/** Only the first genitive follows the noun; the others need the article. */
function joinOwners(article: 'a' | 'al' | 'ale', sources: Source[]): string {
  return joinList(
    sources.map((source, index) =>
      index === 0 ? formatRomanianSource(source) : formatSourceWithArticle(article, source),
    ),
    ' și ',
  );
}

const SOURCE_LISTS: Record<SourceListId, (sources: Source[]) => string> = {
  sessionalHymns: (sources) => `sedelnele ${joinOwners('ale', sources)}`,
  polyeleosSessionalHymns: (sources) => `sedelnele ${joinOwners('ale', sources)}, de după Polieleu`,
  alternatingTroparia: (sources) => `<i>Slavă...</i>, pe rând, troparul ${joinOwners('al', sources)}`,
  alternatingKontakia: (sources) => `se citesc pe rând condacul ${joinOwners('al', sources)}`,
  alleluiaVerses: (sources) => `<i>Aliluia</i>, cu stihurile ${joinOwners('ale', sources)}`,
  apostleAndGospel: (sources) =>
    `pentru Apostolul și Evanghelia ${joinOwners('ale', sources)}, vezi în Minei`,
  matinsGospel: (sources) => `Evanghelia ${joinOwners('a', sources)} (vezi în Minei)`,
};

function formatTone(tone: number): string {
  return tone === 1 ? 'glasul 1' : `glasul al ${tone}-lea`;
}

function formatCanon({ source, number, tone, hasIrmos, count }: Canon): string {
  const ordinal = number === 1 ? 'cel dintâi ' : 'cel de-al doilea ';
  return `${number ? ordinal : ''}${formatSourceWithArticle('al', source)}${hasIrmos ? ', cu irmosul,' : ''} pe ${count}${tone ? ` (${formatTone(tone)})` : ''}`;
}

function formatBeatitudesGroup({ source, ode, count }: BeatitudesGroup): string {
  if (ode === undefined) return `${count} ${formatSourceWithArticle('ale', source)}`;
  const odeName = ode === 'unknown' ? 'de rând' : formatFeminineOrdinal(ode);
  return `${count} din cântarea ${odeName} a canonului ${formatRomanianSource(source)}`;
}

export const ROMANIAN_PHRASES: PhraseBook = {
  ...ROMANIAN_RUBRICS,
  language: 'ro',
  incipits: ROMANIAN_INCIPITS,
  quoteIncipit: (incipit, hasName) => `${hasName ? ': ' : ''}<i>${incipit}...</i>`,
  formatTones(tones) {
    if (tones === 'unknown') return ' (vezi glasul în Minei)';
    return tones === 'preceding' ? ', pe același glas' : `, ${joinList(tones.map(formatTone), ' și ')}`;
  },
  formatHymnName: formatRomanianHymnName,
  formatSticheraGroup({ source, count, printedAt, isSingle }, tones, isAlone) {
    if (isSingle) return `stihira ${formatRomanianSource(source)}${tones}`;
    if (count === undefined) return `stihirile ${formatRomanianSource(source)}${tones}`;
    const origin = printedAt ? ` (${BORROWED_STICHERA[printedAt]})` : '';
    return `${count} ${isAlone ? 'stihiri ' : ''}${formatSourceWithArticle('ale', source)}${origin}${tones}`;
  },
  formatStichera: (slot, groups, total) =>
    `${STICHERA_SLOTS[slot]} ${total ? `${total} stihiri: ${joinList(groups, ', și ')}` : groups.join(', apoi ')}`,
  formatKathismata: (numbers) =>
    `${numbers.length > 1 ? 'Catismele' : 'Catisma'} ${joinList(numbers.map(formatFeminineOrdinal), ' și ')}`,
  formatSources: (id, sources) => SOURCE_LISTS[id](sources),
  formatParemias: (source, count) => `cele ${count} Paremii ${formatSourceWithArticle('ale', source)}`,
  formatResurrectionGospel: (number) => `Evanghelia ${formatFeminineOrdinal(number)} a Învierii`,
  // Romanian books cite readings by chapter and verse only.
  formatPericope: () => null,
  formatCanons: (canons, isDedicationBranch) =>
    `${isDedicationBranch ? '' : 'canoanele: '}${canons.map(formatCanon).join('; ')}`,
  formatBeatitudes: (groups) =>
    `Antifoanele obișnuite și Fericirile, cu tropare: ${joinList(groups.map(formatBeatitudesGroup), ' și ')}`,
  formatRoyalHour: (hour, psalms) =>
    `la Ceasul ${hour === 1 ? 'întâi' : `al ${hour}-lea`}, Psalmii ${joinList(psalms.map(String), ' și ')}. Paremia, Apostolul și Evanghelia`,
  formatVespersOnEve: (dateLink) =>
    `a praznicului se săvârșește în ajun (vezi ${dateLink}) și nu se repetă la priveghere`,
  formatServiceOpening: (id, weekday) => SERVICE_OPENINGS[id](EVENINGS[weekday]),
  formatDedicationOpening: (dedications) =>
    `În biserica cu hramul ${dedications.map((dedication) => DEDICATION_NAMES[dedication]).join(' sau al ')}:`,
  describeOrder({ rank, hasResurrectionService }, orderIndex) {
    const letter = orderIndex === null ? '' : `<b>${'AB'.charAt(orderIndex)}.</b> `;
    return `${letter}Slujbă ${RANK_NAMES[rank]}${hasResurrectionService ? ', unită cu slujba Învierii' : ''}`;
  },
  citeChapter: (chapter, subject) => `Tipicul Sfântului Sava, cap. ${chapter} (${subject}).`,
};
