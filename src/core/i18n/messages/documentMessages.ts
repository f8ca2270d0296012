import { defineMessages } from '../defineMessages';

export const documentMessages = defineMessages({
  ru: {
    instructions: 'Богослужебные указания',
    /** From Sunday. */
    onWeekdays: [
      'в воскресенье',
      'в понедельник',
      'во вторник',
      'в среду',
      'в четверг',
      'в пятницу',
      'в субботу',
    ],
    formatEvening: (onWeekday: string) => `${onWeekday} вечером`,
    footnote: 'Сноска',
    previousFootnote: 'Предыдущая сноска',
    nextFootnote: 'Следующая сноска',
    missingFootnote: 'В источнике нет текста этой сноски.',
    renderErrorTitle: 'Не удалось показать текст',
    renderErrorDetail: 'Возможно, устройству не хватает памяти. Закройте другие приложения и повторите.',
  },
  ro: {
    instructions: 'Rânduiala slujbelor',
    onWeekdays: ['duminică', 'luni', 'marți', 'miercuri', 'joi', 'vineri', 'sâmbătă'],
    formatEvening: (onWeekday) => `${onWeekday} seara`,
    footnote: 'Notă',
    previousFootnote: 'Nota precedentă',
    nextFootnote: 'Nota următoare',
    missingFootnote: 'Textul acestei note lipsește din sursă.',
    renderErrorTitle: 'Textul nu a putut fi afișat',
    renderErrorDetail:
      'Este posibil ca memoria să fie insuficientă. Închideți alte aplicații și reîncercați.',
  },
});
