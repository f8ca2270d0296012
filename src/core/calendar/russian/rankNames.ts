import { FEAST_SIGN } from '../../day/dayEntry';
import type { RankNames } from '../serviceRank';

export const RANK_NAMES: RankNames = {
  signs: {
    [FEAST_SIGN.sixStichera]: 'Шестеричная',
    [FEAST_SIGN.doxology]: 'Славословие',
    [FEAST_SIGN.polyeleos]: 'Полиелей',
    [FEAST_SIGN.vigil]: 'Бдение',
    [FEAST_SIGN.great]: 'Великий праздник',
    [FEAST_SIGN.twelveGreat]: 'Двунадесятый праздник',
  },
  sunday: 'Воскресная служба',
  brightWeek: 'Пасхальная служба',
  holyWeek: 'Страстная служба',
  lentenWeekday: 'Великопостная служба',
  pascha: 'Праздников праздник',
  unranked: 'Без знака',
};
