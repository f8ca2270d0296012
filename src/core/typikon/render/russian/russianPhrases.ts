import type { Dedication } from '../../../settings/settings';
import type { SticheraSlot } from '../../menaion';
import type { BeatitudesGroup, Canon, ServiceId, SourceListId } from '../../servicePlan';
import { joinList } from '../phraseBook';
import type { PhraseBook } from '../phraseBook';
import { RUSSIAN_INCIPITS } from './russianIncipits';
import { formatRussianHymnName, formatRussianSource } from './russianNames';
import { RUSSIAN_RUBRICS } from './russianRubrics';

const STICHERA_SLOTS: Record<SticheraSlot, string> = {
  lordIHaveCried: 'на «Господи, воззвах»',
  litia: 'на литии',
  aposticha: 'на стиховне',
  praises: 'на хвалитех',
  matinsAposticha: 'на стиховне',
};

const BORROWED_STICHERA = { aposticha: 'со стиховны вечерни', matinsAposticha: 'со стиховны утрени' };

const SERVICE_OPENINGS: Record<ServiceId, string> = {
  vespers: '<b>На вечерне</b>',
  greatVespers: '<b>На великой вечерне</b>',
  anticipatedVespers: '<b>Великая вечерня</b>',
  greatCompline: '<b>На великом повечерии</b>',
  matins: '<b>На утрене</b>',
  matinsAtVigil: '<b>На утрене</b>',
  hours: '<b>На часах</b> –',
  royalHours: '<b>На царских часах</b>',
  liturgyOfChrysostom: '<b>На Литургии</b> свт. Иоанна Златоуста',
  liturgyOfBasil: '<b>На Литургии</b> свт. Василия Великого',
  noLiturgy: '<b>Литургии</b>',
  vesperalLiturgy:
    '<b>На великой вечерне</b> праздника, которой начинается <b>Литургия</b> свт. Василия Великого,',
  vespersOfFeast: '<b>На великой вечерне</b> праздника, которая совершается отдельно от Литургии,',
};

const SOURCE_LISTS: Record<SourceListId, (owners: string) => string> = {
  sessionalHymns: (owners) => `седальны ${owners}`,
  polyeleosSessionalHymns: (owners) => `седальны ${owners} по полиелее`,
  alternatingTroparia: (owners) => `«Слава» – тропари ${owners} читаются попеременно`,
  alternatingKontakia: (owners) => `кондаки ${owners} читаются попеременно`,
  alleluiaVerses: (owners) => `аллилуиарий – ${owners}`,
  apostleAndGospel: (owners) => `Апостол и Евангелие ${owners} см. в Минее`,
  matinsGospel: (owners) => `Евангелие – ${owners} (см. в Минее)`,
};

const DEDICATION_NAMES: Record<Dedication, string> = {
  lord: 'Господском',
  theotokos: 'Богородицы',
  saint: 'святого',
};

/** By `FEAST_SIGN`. */
const RANK_NAMES = [
  'без праздничного знака',
  'шестеричная',
  'славословная',
  'полиелейная',
  'бденная',
  'великого праздника',
  'двунадесятого праздника',
];

function formatTones(tones: number[] | 'unknown' | 'preceding'): string {
  if (tones === 'unknown') return ' (глас см. в Минее)';
  return tones === 'preceding'
    ? ', глас тот же'
    : `, ${joinList(
        tones.map((tone) => `глас ${tone}-й`),
        ' и ',
      )}`;
}

function formatCanon({ source, number, tone, hasIrmos, count }: Canon): string {
  const parts = [
    formatRussianSource(source, 'masculine'),
    number && `${number}-й`,
    hasIrmos && 'со ирмосом',
    `на ${count}`,
    tone && `(глас ${tone}-й)`,
  ];
  return parts.filter(Boolean).join(' ');
}

function formatBeatitudesGroup({ source, ode, count }: BeatitudesGroup): string {
  const owner = source === 'resurrection' ? 'гласа' : formatRussianSource(source, 'plural');
  if (ode === undefined) return `${owner} – ${count}`;
  return `${owner}, песнь ${ode === 'unknown' ? 'рядовая (см. в Минее)' : `${ode}-я`} – ${count}`;
}

export const RUSSIAN_PHRASES: PhraseBook = {
  ...RUSSIAN_RUBRICS,
  language: 'ru',
  incipits: RUSSIAN_INCIPITS,
  quoteIncipit: (incipit, hasName) => `${hasName ? ': ' : ''}«${incipit}...»`,
  formatTones,
  formatHymnName: formatRussianHymnName,
  formatSticheraGroup({ source, count, printedAt, isSingle }, tones, isAlone) {
    if (isSingle) return `стихира ${formatRussianSource(source, 'feminine')}${tones}`;
    const owner =
      formatRussianSource(source, 'plural') + (printedAt ? ` (${BORROWED_STICHERA[printedAt]})` : '') + tones;
    if (count === undefined) return `стихиры ${owner}`;
    return `${isAlone ? 'стихиры ' : ''}${owner} – ${count}`;
  },
  formatStichera: (slot, groups, total) =>
    `${STICHERA_SLOTS[slot]} ${total ? `стихиры на ${total}: ${joinList(groups, ', и ')}` : groups.join(', затем ')}`,
  formatKathismata: (numbers) =>
    `${numbers.length > 1 ? 'кафизмы' : 'кафизма'} ${joinList(
      numbers.map((number) => `${number}-я`),
      ' и ',
    )}`,
  formatSources(id, sources) {
    const agreement = id === 'sessionalHymns' ? 'plural' : 'masculine';
    return SOURCE_LISTS[id](
      joinList(
        sources.map((source) => formatRussianSource(source, agreement)),
        ' и ',
      ),
    );
  },
  formatParemias: (source, count) => `паримии ${formatRussianSource(source, 'plural')} – ${count}`,
  formatResurrectionGospel: (number) => `Евангелие воскресное ${number}-е`,
  formatPericope: (pericopeNumber) => `зач. ${pericopeNumber}`,
  formatCanons: (canons, isDedicationBranch) =>
    `${isDedicationBranch || canons.length === 1 ? 'канон' : 'каноны:'} ${joinList(canons.map(formatCanon), ' и ')}`,
  formatBeatitudes: (groups) => `блаженны ${joinList(groups.map(formatBeatitudesGroup), ', и ')}`,
  formatRoyalHour: (hour, psalms) =>
    `на ${hour}-м часе псалмы ${joinList(
      psalms.map((psalm) => `${psalm}-й`),
      ' и ',
    )}. Чтения`,
  formatVespersOnEve: (dateLink) =>
    `праздника совершена в навечерие (см. ${dateLink}) и на бдении не повторяется`,
  formatServiceOpening: (id) => SERVICE_OPENINGS[id],
  formatDedicationOpening: (dedications) =>
    `В храме ${dedications.map((dedication) => DEDICATION_NAMES[dedication]).join(' и ')} –`,
  describeOrder({ rank, hasResurrectionService }, orderIndex) {
    const letter = orderIndex === null ? '' : `<b>${'АБ'.charAt(orderIndex)}.</b> `;
    return `${letter}Служба ${RANK_NAMES[rank]}${hasResurrectionService ? ', вместе с воскресной службой' : ''}`;
  },
  citeChapter: (chapter, subject) => `Типикон, гл. ${chapter} (${subject}).`,
};
