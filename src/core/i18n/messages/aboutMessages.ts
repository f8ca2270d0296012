import { defineMessages } from '../defineMessages';

export const aboutMessages = defineMessages({
  ru: {
    title: 'О приложении',
    summary: 'Источники и лицензии',
    formatVersion: (version: string) => `Версия ${version}`,
    independent: {
      title: 'Независимый проект',
      summary:
        'Это не официальный ресурс Церкви. При расхождениях следуйте богослужебным книгам и указаниям настоятеля.',
    },
    free: { title: 'Бесплатно', summary: 'Без рекламы, подписки и регистрации.' },
    privacy: {
      title: 'Данные не собираются',
      summary:
        'В запросе к серверу есть только издание и дата. Настройки и «Мои святые» остаются на устройстве.',
    },
    sources: [
      { title: 'Богослужебные указания', summary: '© Издательство Московской Патриархии, patriarchia.ru' },
      {
        title: 'Русский календарь и именины',
        summary:
          'Сведения: patriarchia.ru, calendar.rop.ru, pravoslavie.ru, azbyka.ru, bg-calendar (GPL-2.0), Ponomar Project (GPL-3.0)',
      },
      {
        title: 'Румынский календарь',
        summary:
          'Сведения: calendar.patriarhia.ro, noutati-ortodoxe.ro, doxologia.ro, orthodox-synaxarion, ekklesia, AGES Initiatives, Ceaslovnicul',
      },
      {
        title: 'Церковнославянский текст',
        summary:
          'Елизаветинская Библия, Ponomar Project (GPL-3.0). Гражданский шрифт: slavonic/translator (MIT)',
      },
      { title: 'Синодальный перевод', summary: 'bibleonline/rst, общественное достояние' },
      { title: 'Типикон', summary: 'slavonic/cu-md-sandbox (MIT)' },
      {
        title: 'Шрифты и значки',
        summary: 'Inter, Noto Serif, Ponomar (SIL OFL 1.1); Font Awesome Free 5 (SIL OFL 1.1, CC BY 4.0)',
      },
    ],
  },
  ro: {
    title: 'Despre aplicație',
    summary: 'Surse și licențe',
    formatVersion: (version) => `Versiunea ${version}`,
    independent: {
      title: 'Proiect independent',
      summary:
        'Nu este o resursă oficială a Bisericii. În caz de nepotrivire, urmați cărțile de slujbă și îndrumarea preotului.',
    },
    free: { title: 'Gratuit', summary: 'Fără reclame, abonament sau cont.' },
    privacy: {
      title: 'Nu se colectează date',
      summary:
        'O cerere către server conține numai ediția și data. Setările și „Sfinții mei” rămân pe dispozitiv.',
    },
    sources: [
      { title: 'Îndrumările tipiconale rusești', summary: '© Editura Patriarhiei Moscovei, patriarchia.ru' },
      {
        title: 'Calendarul rusesc și onomasticile',
        summary:
          'Date: patriarchia.ru, calendar.rop.ru, pravoslavie.ru, azbyka.ru, bg-calendar (GPL-2.0), Ponomar Project (GPL-3.0)',
      },
      {
        title: 'Calendarul românesc',
        summary:
          'Date: calendar.patriarhia.ro, noutati-ortodoxe.ro, doxologia.ro, orthodox-synaxarion, ekklesia, AGES Initiatives, Ceaslovnicul',
      },
      {
        title: 'Textul slavon',
        summary: 'Biblia Elisabetană, Ponomar Project (GPL-3.0). Grafia civilă: slavonic/translator (MIT)',
      },
      { title: 'Traducerea sinodală rusă', summary: 'bibleonline/rst, domeniu public' },
      { title: 'Tipicul', summary: 'slavonic/cu-md-sandbox (MIT)' },
      {
        title: 'Fonturi și pictograme',
        summary: 'Inter, Noto Serif, Ponomar (SIL OFL 1.1); Font Awesome Free 5 (SIL OFL 1.1, CC BY 4.0)',
      },
    ],
  },
});
