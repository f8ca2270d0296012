import { defineMessages } from '../defineMessages';

/** Each language is named in itself, so that it can be found from the other one. */
export const LANGUAGE_NAMES = { ru: 'Русский', ro: 'Română' };

export const regionMessages = defineMessages({
  ru: {
    title: 'Регион и язык',
    language: 'Язык · Limba',
    edition: 'Церковь и календарь',
    server: 'Сервер',
    editions: {
      ru: {
        title: 'Русская Православная Церковь',
        summary: 'Старый стиль. Официальные указания на русском языке',
      },
      ro: {
        title: 'Румынская Православная Церковь',
        summary: 'Новый стиль. Указания на румынском языке, составленные программой по Типикону',
      },
    },
    servers: {
      auto: { title: 'Автоматически', summary: 'Тот, который отвечает быстрее' },
      europe: { title: 'Европа', summary: 'Только сервер в Европе' },
      russia: { title: 'Россия', summary: 'Только сервер в России' },
    },
    formatAnswering: (serverTitle: string) => `Сейчас отвечает: ${serverTitle}`,
    formatShortAnswering: (serverTitle: string) => `отвечает: ${serverTitle}`,
    unreachable: 'Ни один сервер не отвечает',
    shortUnreachable: 'сервер не отвечает',
    unreachableDetail: 'Загруженные дни открываются и без сети.',
    checking: 'Проверяем серверы…',
    checkAgain: 'Проверить снова',
  },
  ro: {
    title: 'Regiune și limbă',
    language: 'Limba · Язык',
    edition: 'Biserica și calendarul',
    server: 'Server',
    editions: {
      ru: { title: 'Biserica Ortodoxă Rusă', summary: 'Stil vechi. Îndrumările oficiale, în limba rusă' },
      ro: {
        title: 'Biserica Ortodoxă Română',
        summary: 'Stil nou. Rânduială în limba română, generată de program după Tipic',
      },
    },
    servers: {
      auto: { title: 'Automat', summary: 'Cel care răspunde mai repede' },
      europe: { title: 'Europa', summary: 'Numai serverul din Europa' },
      russia: { title: 'Rusia', summary: 'Numai serverul din Rusia' },
    },
    formatAnswering: (serverTitle) => `Acum răspunde: ${serverTitle}`,
    formatShortAnswering: (serverTitle) => `răspunde: ${serverTitle}`,
    unreachable: 'Niciun server nu răspunde',
    shortUnreachable: 'serverul nu răspunde',
    unreachableDetail: 'Zilele descărcate se deschid și fără internet.',
    checking: 'Se verifică serverele…',
    checkAgain: 'Verifică din nou',
  },
});
