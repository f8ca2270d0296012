import { SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { COMMON_SPECIAL_DAY_RULES, listSpecialDays } from '../specialDays';
import type { SpecialDayRule } from '../specialDays';
import { createTemporalCycle } from '../temporalCycle';
import type { TemporalCommemoration, TemporalDay, TemporalRecord } from '../temporalCycle';
import temporalRecords from './data/temporal.json';
import { findMemorialDay } from './memorialDays';

const SPECIAL_DAY_RULES: SpecialDayRule[] = [
  ...COMMON_SPECIAL_DAY_RULES,
  { id: 'sundayOfSeventhCouncil', weekdays: [SUNDAY], firstDay: '10-08', lastDay: '10-14' },
];

/** The calendar retains the name of the day when its memorial service is moved. */
const TRINITY_SATURDAY_WITHOUT_MEMORIAL: TemporalCommemoration = {
  id: 'trinity-saturday-without-memorial',
  title: 'Троицкая родительская суббота',
  shortTitle: null,
  kind: 'saturday',
  subject: 'other',
  feastSign: FEAST_SIGN.none,
  gender: null,
  isPlural: false,
  personIds: [],
  hasService: false,
  minMenaionSign: FEAST_SIGN.none,
};

const getCycleDay = createTemporalCycle({
  records: temporalRecords as TemporalRecord[],
  phaseNames: {
    forefeast: { name: 'Предпразднство', shortName: 'Предпразднство' },
    afterfeast: { name: 'Попразднство', shortName: 'Попразднство' },
    leavetaking: { name: 'Отдание праздника', shortName: 'Отдание' },
  },
  feastNames: {
    nativityOfTheotokos: { name: 'Рождества Пресвятой Богородицы', shortName: 'Рождества Богородицы' },
    exaltation: { name: 'Воздвижения Креста Господня', shortName: 'Воздвижения' },
    entryOfTheotokos: { name: 'Введения во храм Пресвятой Богородицы', shortName: 'Введения' },
    nativity: { name: 'Рождества Христова', shortName: 'Рождества' },
    theophany: { name: 'Богоявления', shortName: 'Богоявления' },
    meeting: { name: 'Сретения Господня', shortName: 'Сретения' },
    annunciation: { name: 'Благовещения Пресвятой Богородицы', shortName: 'Благовещения' },
    transfiguration: { name: 'Преображения Господня', shortName: 'Преображения' },
    dormition: { name: 'Успения Пресвятой Богородицы', shortName: 'Успения' },
    midPentecost: { name: 'Преполовения Пятидесятницы', shortName: 'Преполовения' },
    ascension: { name: 'Вознесения Господня', shortName: 'Вознесения' },
    pentecost: { name: 'Пятидесятницы', shortName: 'Пятидесятницы' },
  },
  listSpecialDays: (date) => {
    const specialDays = listSpecialDays(date, SPECIAL_DAY_RULES);
    return findMemorialDay(date) === 'demetriusSaturday'
      ? [...specialDays, 'autumnMemorialSaturday']
      : specialDays;
  },
  findMemorialDay,
});

export function getTemporalDay(date: LiturgicalDate): TemporalDay {
  const day = getCycleDay(date);
  const isMemorialMoved = date.paschaOffset === MOVABLE_DAY.trinitySaturday && findMemorialDay(date) === null;
  return isMemorialMoved
    ? { ...day, commemorations: [...day.commemorations, TRINITY_SATURDAY_WITHOUT_MEMORIAL] }
    : day;
}
