import { defineMessages } from '../defineMessages';

export const calendarMessages = defineMessages({
  ru: {
    previousMonth: 'Предыдущий месяц',
    nextMonth: 'Следующий месяц',
    chooseMonth: 'Месяц и год',
    showToday: 'К сегодняшнему дню',
    feasts: 'Праздники месяца',
    legend: 'Обозначения',
    fastMarks: { strict: 'без масла', fast: 'с маслом', fish: 'рыба', dairy: 'без мяса' },
    signs: { polyeleos: 'полиелей', vigil: 'бдение', great: 'великий праздник' },
    severalOrders: 'несколько порядков службы',
    nameDay: 'именины',
    colourLegend: 'Цвет дня — обычный цвет облачений',
    formatOutsideEdition: (firstDate: string, lastDate: string) =>
      `Указания есть с ${firstDate} по ${lastDate}`,
    outsideEditionDetail: 'Для других дней показан только календарь.',
  },
  ro: {
    previousMonth: 'Luna precedentă',
    nextMonth: 'Luna următoare',
    chooseMonth: 'Luna și anul',
    showToday: 'Înapoi la ziua de azi',
    feasts: 'Sărbătorile lunii',
    legend: 'Legendă',
    fastMarks: { strict: 'fără untdelemn', fast: 'cu untdelemn', fish: 'pește', dairy: 'fără carne' },
    signs: { polyeleos: 'polieleu', vigil: 'priveghere', great: 'praznic mare' },
    severalOrders: 'mai multe rânduieli',
    nameDay: 'onomastică',
    colourLegend: 'Culoarea zilei este cea obișnuită a veșmintelor',
    formatOutsideEdition: (firstDate, lastDate) =>
      `Rânduiala este publicată de la ${firstDate} până la ${lastDate}`,
    outsideEditionDetail: 'Pentru celelalte zile se arată numai calendarul.',
  },
});
