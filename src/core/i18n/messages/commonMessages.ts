import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  ru: {
    appName: 'Канонарх',
    tabs: { Day: 'День', Calendar: 'Календарь', Readings: 'Чтения', Tools: 'Инструменты' },
    back: 'Назад',
    close: 'Закрыть',
    cancel: 'Отмена',
    clear: 'Очистить',
    done: 'Готово',
    retry: 'Повторить',
    screenErrorTitle: 'Не удалось открыть этот экран',
    screenErrorDetail: 'Ваши настройки и загруженные дни сохранены.',
    textSize: 'Размер текста',
    decreaseTextSize: 'Уменьшить текст',
    increaseTextSize: 'Увеличить текст',
  },
  ro: {
    appName: 'Canonarh',
    tabs: { Day: 'Ziua', Calendar: 'Calendar', Readings: 'Citiri', Tools: 'Instrumente' },
    back: 'Înapoi',
    close: 'Închide',
    cancel: 'Anulează',
    clear: 'Golește',
    done: 'Gata',
    retry: 'Reîncearcă',
    screenErrorTitle: 'Acest ecran nu s-a putut deschide',
    screenErrorDetail: 'Setările și zilele descărcate sunt păstrate.',
    textSize: 'Mărimea textului',
    decreaseTextSize: 'Micșorează textul',
    increaseTextSize: 'Mărește textul',
  },
});
