import { SUNDAY } from '../../date/dayNumber';
import type { SpecialDayId } from '../dayFacts';
import {
  getLentenWeek,
  getWeekAfterPascha,
  getWeekAfterPentecost,
  isInMovableRange,
} from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

const PREPARATORY_SUNDAY_TITLE = 'Подготовка к Великому посту';

/** By days from Pascha. */
const UNNUMBERED_SUNDAY_TITLES: Partial<Record<number, string>> = {
  [MOVABLE_DAY.publicanSunday]: PREPARATORY_SUNDAY_TITLE,
  [MOVABLE_DAY.prodigalSunday]: PREPARATORY_SUNDAY_TITLE,
  [MOVABLE_DAY.meatfareSunday]: 'Неделя мясопустная',
  [MOVABLE_DAY.cheesefareSunday]: 'Неделя сыропустная',
  [MOVABLE_DAY.palmSunday]: 'Неделя 6-я, ваий (Вербное воскресенье)',
  [MOVABLE_DAY.pascha]: 'Неделя Святой Пасхи',
};

/** By days from Pascha of the preceding Sunday. */
const UNNUMBERED_WEEK_TITLES: Partial<Record<number, string>> = {
  [MOVABLE_DAY.publicanSunday]: 'Седмица о мытаре и фарисее',
  [MOVABLE_DAY.prodigalSunday]: 'Седмица мясопустная',
  [MOVABLE_DAY.meatfareSunday]: 'Седмица сырная (масленица)',
  [MOVABLE_DAY.crossSunday]: 'Седмица 4-я Великого поста, Крестопоклонная',
  [MOVABLE_DAY.palmSunday]: 'Страстная седмица',
  [MOVABLE_DAY.pascha]: 'Светлая седмица',
};

/** By days from Pascha, or by special day. */
const SUNDAY_NAMES: Partial<Record<number | SpecialDayId, string>> = {
  [MOVABLE_DAY.publicanSunday]: 'о мытаре и фарисее',
  [MOVABLE_DAY.prodigalSunday]: 'о блудном сыне',
  [MOVABLE_DAY.meatfareSunday]: 'о Страшном Суде',
  [MOVABLE_DAY.cheesefareSunday]: 'Прощеное воскресенье',
  [MOVABLE_DAY.orthodoxySunday]: 'Торжество Православия',
  [MOVABLE_DAY.crossSunday]: 'Крестопоклонная',
  [MOVABLE_DAY.thomasSunday]: 'апостола Фомы',
  [MOVABLE_DAY.myrrhBearersSunday]: 'святых жен-мироносиц',
  [MOVABLE_DAY.paralyticSunday]: 'о расслабленном',
  [MOVABLE_DAY.samaritanSunday]: 'о самаряныне',
  [MOVABLE_DAY.blindManSunday]: 'о слепом',
  [MOVABLE_DAY.firstCouncilSunday]: 'святых отцов I Вселенского Собора',
  [MOVABLE_DAY.allSaintsSunday]: 'Всех святых',
  [MOVABLE_DAY.localSaintsSunday]: 'Всех святых, в земле Русской просиявших',
  sundayBeforeExaltation: 'пред Воздвижением',
  sundayAfterExaltation: 'по Воздвижении',
  sundayOfForefathers: 'святых праотец',
  sundayBeforeNativity: 'пред Рождеством Христовым, святых отец',
  sundayAfterNativity: 'по Рождестве Христовом',
  sundayBeforeTheophany: 'пред Богоявлением',
  sundayAfterTheophany: 'по Богоявлении',
};

function getNumberedTitle(date: LiturgicalDate, noun: string): string {
  if (isInMovableRange(date, MOVABLE_DAY.cleanMonday, MOVABLE_DAY.lazarusSaturday)) {
    return `${noun} ${getLentenWeek(date)}-я Великого поста`;
  }
  return isInMovableRange(date, MOVABLE_DAY.thomasSunday, MOVABLE_DAY.pentecost)
    ? `${noun} ${getWeekAfterPascha(date)}-я по Пасхе`
    : `${noun} ${getWeekAfterPentecost(date)}-я по Пятидесятнице`;
}

/** The name of the week or Sunday. A Sunday's own name is omitted when `feastTitle` already contains it. */
export function getWeekTitle(date: LiturgicalDate, specialDays: SpecialDayId[], feastTitle: string): string {
  const { paschaOffset, weekday } = date;
  if (weekday !== SUNDAY) {
    return UNNUMBERED_WEEK_TITLES[paschaOffset - weekday] ?? getNumberedTitle(date, 'Седмица');
  }
  const title = UNNUMBERED_SUNDAY_TITLES[paschaOffset] ?? getNumberedTitle(date, 'Неделя');
  const name = [paschaOffset, ...specialDays].map((key) => SUNDAY_NAMES[key]).find(Boolean);
  if (name === undefined || feastTitle.includes(name)) return title;
  return title === PREPARATORY_SUNDAY_TITLE ? `Неделя ${name}` : `${title}, ${name}`;
}
