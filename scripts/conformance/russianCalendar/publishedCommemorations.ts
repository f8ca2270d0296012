import { normalizeSpelling } from '../../../src/core/saints/normalizeText';
import { splitCommemorations } from '../../../src/core/saints/splitCommemorations';
import type { PublishedRussianDay } from './publishedYears';

/** The opening words of a service note, which runs to the end of its paragraph. */
const SERVICE_NOTE =
  /^(?:(?:На|По|В|Во|С|Со|От|До|При|После|Перед|Пред|Вместо|Если|Также|Согласно) |Служб|Литурги|Соверша|Поется|Поются|Полиелейн|Заговенье|Катавасия|Величани|Вечером|Утрен|Вечерн|Великая вечерня|Великое повечерие|Часы|Чтени|Отпуст|Начало|Начинается|Чин |Тропар|Канон|Примечание|Всенощное|Воскресная служба|Пасхальная служба|Заупокойная|Вся служба|Порядок|Обычно|Начиная|Когда|Утром|Устав|Богослужение|Последование|Крест относится|1-й час)/;
/** Names of weeks and fasts, which are compared through other fields. */
const SEASON_NAME = /^(?:Неделя|Седмица|Глас|День постный|Поста нет)|[Сс]едмиц|[Пп]ост\b|пост$|^Святки/;

/** The saints and feasts of a published day, without its service notes. */
export function listPublishedCommemorations({ title, commemorations }: PublishedRussianDay): string[] {
  return [title, ...commemorations]
    .flatMap((paragraph) => {
      const items = splitCommemorations(normalizeSpelling(paragraph));
      const noteIndex = items.findIndex((item) => SERVICE_NOTE.test(item));
      return noteIndex < 0 ? items : items.slice(0, noteIndex);
    })
    .filter((item) => !SEASON_NAME.test(item.replace(/ ?\(.*/, '')));
}
