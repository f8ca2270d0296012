import { MAX_LABEL_LENGTH } from '../../saints/mySaint';
import { defineMessages } from '../defineMessages';
import { dateMessages } from './dateMessages';

export const mySaintsMessages = defineMessages({
  ru: {
    addToMySaints: 'Добавить в «Мои святые»',
    addSaint: 'Добавить святого',
    inMySaints: 'В «Моих святых»',
    upcomingNameDays: 'Ближайшие именины',
    empty: {
      title: 'Список пока пуст',
      detail: 'Добавьте своего святого, святых родных и крестников. Их именины будут отмечены в календаре.',
    },
    unreadable: 'Не удалось открыть список',
    formatDaysUntil: (dayCount: number) =>
      ['сегодня', 'завтра'][dayCount] ?? `через ${dateMessages.ru.formatDayCount(dayCount)}`,
    formatNameDay: (labels: string) => `Именины: ${labels}`,
    newEntry: 'Новая запись',
    editEntry: 'Запись',
    chooseSaint: 'Выберите святого',
    changeSaint: 'Выбрать другого святого',
    patronSaint: 'Небесный покровитель',
    label: 'Чей это святой',
    labelExample: 'Например, крестник Миша',
    relation: 'Кем вам приходится',
    relations: { family: 'Член семьи', godchild: 'Крестник или крестница', self: 'Это я' },
    shortRelations: { family: 'Семья', godchild: 'Крестники', self: 'Мои именины' },
    save: 'Сохранить',
    errors: {
      saintRequired: 'Выберите святого.',
      labelRequired: 'Укажите, чей это святой.',
      labelTooLong: `Сократите подпись до ${MAX_LABEL_LENGTH} знаков.`,
      duplicate: 'Этот святой с такой подписью уже есть в списке.',
    },
    deleteEntry: 'Удалить запись',
    deleteDialog: { title: 'Удалить запись?', confirmTitle: 'Удалить' },
    formatDeleteMessage: (label: string) => `Запись «${label}» и её отметки в календаре будут удалены.`,
    discardDialog: {
      title: 'Выйти без сохранения?',
      message: 'То, что вы ввели, не сохранится.',
      confirmTitle: 'Не сохранять',
    },
  },
  ro: {
    addToMySaints: 'Adaugă la „Sfinții mei”',
    addSaint: 'Adaugă un sfânt',
    inMySaints: 'În „Sfinții mei”',
    upcomingNameDays: 'Următoarele onomastici',
    empty: {
      title: 'Lista este goală',
      detail:
        'Adăugați sfântul dumneavoastră și pe ai familiei și finilor. Onomasticile vor fi marcate în calendar.',
    },
    unreadable: 'Lista nu s-a putut deschide',
    formatDaysUntil: (dayCount) =>
      ['astăzi', 'mâine'][dayCount] ?? `peste ${dateMessages.ro.formatDayCount(dayCount)}`,
    formatNameDay: (labels) => `Onomastică: ${labels}`,
    newEntry: 'Înregistrare nouă',
    editEntry: 'Înregistrare',
    chooseSaint: 'Alegeți sfântul',
    changeSaint: 'Alege alt sfânt',
    patronSaint: 'Sfântul ocrotitor',
    label: 'Al cui este sfântul',
    labelExample: 'De exemplu, finul Mihai',
    relation: 'Legătura cu dumneavoastră',
    relations: { family: 'Membru al familiei', godchild: 'Fin sau fină', self: 'Sunt eu' },
    shortRelations: { family: 'Familie', godchild: 'Fini', self: 'Onomastica mea' },
    save: 'Salvează',
    errors: {
      saintRequired: 'Alegeți sfântul.',
      labelRequired: 'Scrieți al cui este sfântul.',
      labelTooLong: `Scurtați textul la ${MAX_LABEL_LENGTH} de caractere.`,
      duplicate: 'Acest sfânt este deja în listă pentru aceeași persoană.',
    },
    deleteEntry: 'Șterge înregistrarea',
    deleteDialog: { title: 'Ștergeți înregistrarea?', confirmTitle: 'Șterge' },
    formatDeleteMessage: (label) => `Înregistrarea „${label}” și marcajele ei din calendar vor fi șterse.`,
    discardDialog: {
      title: 'Ieșiți fără să salvați?',
      message: 'Ce ați introdus nu va fi păstrat.',
      confirmTitle: 'Nu salva',
    },
  },
});
