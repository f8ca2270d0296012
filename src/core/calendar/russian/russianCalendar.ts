import { parseIsoDate } from '../../date/isoDate';
import type { IsoDate } from '../../date/isoDate';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayDescription } from '../buildDayEntry';
import { OLD_STYLE } from '../calendarStyle';
import type { Commemoration, Subject } from '../commemoration';
import type { DayFacts, FixedFeastId } from '../dayFacts';
import type { EditionCalendar } from '../editionCalendar';
import { getFestalPeriod } from '../festalPeriod';
import { getLiturgicalDate } from '../liturgicalDate';
import { getLiturgyType } from '../liturgyType';
import { getResurrectionGospel, getTone } from '../octoechos';
import { listSpecialDays } from '../specialDays';
import { getColourNote, getRussianColour } from './colour';
import { getFastRule } from './fasting';
import { getRussianServiceRank } from './serviceRank';
import { listTemporalCommemorations, RUSSIAN_SPECIAL_DAY_RULES } from './temporalCycle';
import { getWeekTitle } from './weekTitle';

const PASCHAL_RESURRECTION_GOSPELS = [1, 3, 4, 7, 8, 10];

const FIXED_FEASTS: Record<FixedFeastId, [string, Subject]> = {
  nativityOfTheotokos: ['Рождество Пресвятой Богородицы', 'theotokos'],
  exaltation: ['Воздвижение Креста Господня', 'cross'],
  entryOfTheotokos: ['Введение во храм Пресвятой Богородицы', 'theotokos'],
  nativity: ['Рождество Христово', 'lord'],
  theophany: ['Богоявление. Крещение Господне', 'lord'],
  meeting: ['Сретение Господне', 'lord'],
  annunciation: ['Благовещение Пресвятой Богородицы', 'theotokos'],
  transfiguration: ['Преображение Господне', 'lord'],
  dormition: ['Успение Пресвятой Богородицы', 'theotokos'],
};

function computeDayFacts(isoDate: IsoDate): DayFacts {
  const date = getLiturgicalDate(OLD_STYLE, parseIsoDate(isoDate));
  const festalPeriod = getFestalPeriod(date);
  const specialDays = listSpecialDays(date, RUSSIAN_SPECIAL_DAY_RULES);
  const commemorations: Commemoration[] = listTemporalCommemorations(date, festalPeriod, specialDays);
  if (festalPeriod?.phase === 'feast') {
    const [title, subject] = FIXED_FEASTS[festalPeriod.feast];
    commemorations.unshift({
      id: festalPeriod.feast,
      title,
      shortTitle: null,
      kind: 'feast',
      subject,
      feastSign: FEAST_SIGN.twelveGreat,
      gender: null,
      isPlural: false,
      personIds: [],
    });
  }
  return {
    edition: 'ru',
    date: isoDate,
    weekday: date.weekday,
    menaionDate: { month: date.month, day: date.day },
    paschaOffset: date.paschaOffset,
    tone: getTone(date),
    resurrectionGospel: getResurrectionGospel(date, PASCHAL_RESURRECTION_GOSPELS),
    festalPeriod,
    specialDays,
    commemorations,
    servedIds: commemorations.map(({ id }) => id),
    liturgyType: getLiturgyType(date, commemorations[0]?.feastSign ?? FEAST_SIGN.none),
    readings: [],
  };
}

function describeDay(facts: DayFacts): DayDescription {
  const date = getLiturgicalDate(OLD_STYLE, parseIsoDate(facts.date));
  const [principal] = facts.commemorations;
  const feastSign = principal?.feastSign ?? FEAST_SIGN.none;
  const weekTitle = getWeekTitle(date, facts.specialDays, principal?.title ?? '');
  return {
    weekTitle,
    feastTitle: principal?.title ?? weekTitle,
    shortTitle: principal?.shortTitle ?? null,
    serviceRank: getRussianServiceRank(facts, feastSign),
    feastSign,
    printedSign: null,
    colour: getRussianColour(facts, facts.commemorations),
    colourNote: getColourNote(facts),
    ...getFastRule(date, feastSign),
  };
}

export const russianCalendar: EditionCalendar = { computeDayFacts, describeDay };
