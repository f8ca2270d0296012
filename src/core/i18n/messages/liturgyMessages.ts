import { defineMessages } from '../defineMessages';

/** Names of the values of a `DayEntry`. */
export const liturgyMessages = defineMessages({
  ru: {
    colours: {
      white: 'Белый',
      gold: 'Золотой',
      red: 'Красный',
      blue: 'Голубой',
      green: 'Зелёный',
      violet: 'Фиолетовый',
      black: 'Чёрный',
    },
    fasts: {
      none: 'Поста нет',
      dairy: 'Без мяса',
      fish: 'Пост, рыба',
      fast: 'Пост, с маслом',
      strict: 'Пост, без масла',
    },
    /** The Romanian calendar does not say whether a fast day allows oil. */
    romanianFasts: {
      none: 'Поста нет',
      dairy: 'Без мяса',
      fish: 'Пост, рыба',
      fast: 'Пост',
      strict: 'Строгий пост',
    },
    services: {
      vespers: 'Вечерня',
      compline: 'Повечерие',
      midnightOffice: 'Полунощница',
      matins: 'Утреня',
      hours: 'Часы',
      typika: 'Изобразительны',
      liturgy: 'Литургия',
    },
    readingKinds: { apostle: 'Апостол', gospel: 'Евангелие', oldTestament: 'Паримии' },
    orderLetters: { A: 'А', B: 'Б', C: 'В', D: 'Г' },
    formatTone: (tone: number) => `Глас ${tone}`,
  },
  ro: {
    colours: {
      white: 'Alb',
      gold: 'Auriu',
      red: 'Roșu',
      blue: 'Albastru',
      green: 'Verde',
      violet: 'Violet',
      black: 'Negru',
    },
    fasts: {
      none: 'Fără post',
      dairy: 'Fără carne',
      fish: 'Dezlegare la pește',
      fast: 'Post, cu untdelemn',
      strict: 'Post, fără untdelemn',
    },
    romanianFasts: {
      none: 'Fără post',
      dairy: 'Dezlegare la lactate',
      fish: 'Dezlegare la pește',
      fast: 'Post',
      strict: 'Post aspru',
    },
    services: {
      vespers: 'Vecernia',
      compline: 'Pavecernița',
      midnightOffice: 'Miezonoptica',
      matins: 'Utrenia',
      hours: 'Ceasurile',
      typika: 'Obednița',
      liturgy: 'Liturghia',
    },
    readingKinds: { apostle: 'Apostol', gospel: 'Evanghelie', oldTestament: 'Paremii' },
    orderLetters: { A: 'A', B: 'B', C: 'C', D: 'D' },
    formatTone: (tone) => `Glas ${tone}`,
  },
});
