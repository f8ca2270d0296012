import { defineMessages } from '../defineMessages';

export const widgetMessages = defineMessages({
  ru: {
    openApp: 'Откройте приложение, чтобы обновить',
    weekFeasts: 'Праздники недели',
    noWeekFeasts: 'Больших праздников нет',
    /** Shown by the system's widget picker. */
    picker: {
      day: { title: 'День', description: 'Кратко: праздник, цвет, пост и чтения. С 18:00 — на завтра.' },
      readings: {
        title: 'День и чтения',
        description: 'Праздник, цвет, пост и чтения. С 18:00 — на завтра.',
      },
      feast: { title: 'Праздник дня', description: 'Праздник дня на экране блокировки.' },
      week: { title: 'Праздники недели', description: 'Праздники ближайших семи дней.' },
      bedside: { title: 'Ночной экран', description: 'Наступающий день крупно. С 22:00 до 06:00 — красным.' },
    },
  },
  ro: {
    openApp: 'Deschideți aplicația pentru actualizare',
    weekFeasts: 'Sărbătorile săptămânii',
    noWeekFeasts: 'Nu sunt sărbători mari',
    picker: {
      day: {
        title: 'Ziua',
        description: 'Pe scurt: sărbătoarea, culoarea, postul și citirile. De la 18:00, ziua de mâine.',
      },
      readings: {
        title: 'Ziua și citirile',
        description: 'Sărbătoarea, culoarea, postul și citirile. De la 18:00, ziua de mâine.',
      },
      feast: { title: 'Sărbătoarea zilei', description: 'Sărbătoarea zilei pe ecranul de blocare.' },
      week: { title: 'Sărbătorile săptămânii', description: 'Sărbătorile din următoarele șapte zile.' },
      bedside: {
        title: 'Ecran de noapte',
        description: 'Ziua care vine, cu litere mari. Cu roșu între 22:00 și 06:00.',
      },
    },
  },
});
