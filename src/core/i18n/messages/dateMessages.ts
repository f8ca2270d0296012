import { defineMessages } from '../defineMessages';
import { formatRomanianCount, formatRussianCount } from '../plural';

/** Month lists start with January, weekday lists with Sunday. */
export const dateMessages = defineMessages({
  ru: {
    months: 'Январь Февраль Март Апрель Май Июнь Июль Август Сентябрь Октябрь Ноябрь Декабрь'.split(' '),
    monthsInDate: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'.split(
      ' ',
    ),
    shortMonths: 'янв фев мар апр май июн июл авг сен окт ноя дек'.split(' '),
    weekdays: 'Воскресенье Понедельник Вторник Среда Четверг Пятница Суббота'.split(' '),
    shortWeekdays: 'Вс Пн Вт Ср Чт Пт Сб'.split(' '),
    today: 'Сегодня',
    tomorrow: 'Завтра',
    previousDay: 'Предыдущий день',
    nextDay: 'Следующий день',
    chooseDate: 'Выбрать дату',
    formatOldStyle: (date: string) => `${date} по старому стилю`,
    formatShortOldStyle: (date: string) => `${date} ст.\u00A0ст.`,
    formatDayCount: (dayCount: number) => formatRussianCount(dayCount, 'день', 'дня', 'дней'),
  },
  ro: {
    months:
      'Ianuarie Februarie Martie Aprilie Mai Iunie Iulie August Septembrie Octombrie Noiembrie Decembrie'.split(
        ' ',
      ),
    monthsInDate:
      'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie'.split(
        ' ',
      ),
    shortMonths: 'ian feb mar apr mai iun iul aug sep oct nov dec'.split(' '),
    weekdays: 'Duminică Luni Marți Miercuri Joi Vineri Sâmbătă'.split(' '),
    shortWeekdays: 'Du Lu Ma Mi Jo Vi Sâ'.split(' '),
    today: 'Astăzi',
    tomorrow: 'Mâine',
    previousDay: 'Ziua precedentă',
    nextDay: 'Ziua următoare',
    chooseDate: 'Alegeți data',
    formatOldStyle: (date) => `${date} pe stil vechi`,
    formatShortOldStyle: (date) => `${date} st.\u00A0v.`,
    formatDayCount: (dayCount) => formatRomanianCount(dayCount, 'zi', 'zile'),
  },
});
