import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { COMMON_SPECIAL_DAY_RULES, listSpecialDays } from '../specialDays';
import type { SpecialDayRule } from '../specialDays';
import { createTemporalCycle } from '../temporalCycle';
import type { TemporalRecord } from '../temporalCycle';
import { listTriodionMemorials } from '../triodionMemorials';
import temporalRecords from './data/temporal.json';

const SPECIAL_DAY_RULES: SpecialDayRule[] = [
  ...COMMON_SPECIAL_DAY_RULES,
  { id: 'sundayOfSeventhCouncil', weekdays: [SUNDAY], firstDay: '10-11', lastDay: '10-17' },
  { id: 'autumnMemorialSaturday', weekdays: [SATURDAY], firstDay: '11-01', lastDay: '11-07' },
];

export const getTemporalDay = createTemporalCycle({
  records: temporalRecords as TemporalRecord[],
  phaseNames: {
    forefeast: { name: 'Înainte-prăznuirea', shortName: 'Înainte-prăznuirea' },
    afterfeast: { name: 'După-prăznuirea', shortName: 'După-prăznuirea' },
    leavetaking: { name: 'Odovania praznicului', shortName: 'Odovania' },
  },
  feastNames: {
    nativityOfTheotokos: { name: 'Nașterii Maicii Domnului', shortName: 'Nașterii Maicii Domnului' },
    exaltation: { name: 'Înălțării Sfintei Cruci', shortName: 'Înălțării Crucii' },
    entryOfTheotokos: { name: 'Intrării în biserică a Maicii Domnului', shortName: 'Intrării în biserică' },
    nativity: { name: 'Nașterii Domnului', shortName: 'Nașterii Domnului' },
    theophany: { name: 'Botezului Domnului', shortName: 'Botezului Domnului' },
    meeting: { name: 'Întâmpinării Domnului', shortName: 'Întâmpinării' },
    annunciation: { name: 'Bunei Vestiri', shortName: 'Bunei Vestiri' },
    transfiguration: { name: 'Schimbării la Față a Domnului', shortName: 'Schimbării la Față' },
    dormition: { name: 'Adormirii Maicii Domnului', shortName: 'Adormirii' },
    midPentecost: { name: 'Înjumătățirii Cincizecimii', shortName: 'Înjumătățirii' },
    ascension: { name: 'Înălțării Domnului', shortName: 'Înălțării Domnului' },
    pentecost: { name: 'Pogorârii Sfântului Duh', shortName: 'Rusaliilor' },
  },
  listSpecialDays: (date) => listSpecialDays(date, SPECIAL_DAY_RULES),
  findMemorialDay: ({ style, year, weekday, dayNumber }) =>
    weekday === SATURDAY
      ? (listTriodionMemorials(style, year).find(({ day }) => day === dayNumber)?.id ?? null)
      : null,
});
