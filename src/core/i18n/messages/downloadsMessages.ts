import { defineMessages } from '../defineMessages';

export const downloadsMessages = defineMessages({
  ru: {
    title: 'Загрузки',
    onDevice: 'На устройстве',
    empty: 'Ничего не загружено',
    formatUntil: (date: string) => `По ${date}`,
    units: { kilobytes: 'КБ', megabytes: 'МБ' },
    explanation: 'Ближайшие 60 дней загружаются сами, когда есть сеть. Загруженные дни хранятся без срока.',
    download: 'Загрузить следующие 60 дней',
    downloading: 'Загружаем указания',
    formatProgress: (completedCount: number, totalCount: number) => `${completedCount} из ${totalCount}`,
    outcomes: {
      completed: 'Все дни загружены',
      partlyPublished: 'Загружено всё, что опубликовано',
      nonePublished: 'На эти дни указаний пока нет',
      partlyFailed: 'Часть дней не загрузилась',
      cancelled: 'Загрузка остановлена',
      offline: 'Ни один сервер не отвечает',
    },
    offlineDetail: 'Подключитесь к сети и повторите.',
    counts: {
      downloadedCount: 'Загружено',
      currentCount: 'Уже было',
      unpublishedCount: 'Не опубликовано',
      failedCount: 'Не удалось загрузить',
    },
    clearCache: 'Удалить загруженные дни',
    clearTitle: 'Удалить загрузки?',
    clearMessage:
      'Указания обоих изданий не откроются без сети, пока не загрузятся снова. Настройки и «Мои святые» сохранятся.',
    clearConfirm: 'Удалить',
    clearFailed: 'Не удалось удалить загруженные дни',
  },
  ro: {
    title: 'Descărcări',
    onDevice: 'Pe dispozitiv',
    empty: 'Nimic descărcat',
    formatUntil: (date) => `Până la ${date}`,
    units: { kilobytes: 'kB', megabytes: 'MB' },
    explanation:
      'Următoarele 60 de zile se descarcă automat când există internet. Zilele descărcate nu expiră.',
    download: 'Descarcă următoarele 60 de zile',
    downloading: 'Se descarcă rânduiala',
    formatProgress: (completedCount, totalCount) => `${completedCount} din ${totalCount}`,
    outcomes: {
      completed: 'Toate zilele sunt descărcate',
      partlyPublished: 'S-a descărcat tot ce este publicat',
      nonePublished: 'Nu este publicată rânduiala acestor zile',
      partlyFailed: 'Unele zile nu s-au descărcat',
      cancelled: 'Descărcarea a fost oprită',
      offline: 'Niciun server nu răspunde',
    },
    offlineDetail: 'Conectați-vă la internet și reîncercați.',
    counts: {
      downloadedCount: 'Descărcate',
      currentCount: 'Existau deja',
      unpublishedCount: 'Nepublicate',
      failedCount: 'Nereușite',
    },
    clearCache: 'Șterge zilele descărcate',
    clearTitle: 'Ștergeți descărcările?',
    clearMessage:
      'Rânduiala ambelor ediții nu se va deschide fără internet până la o nouă descărcare. Setările și „Sfinții mei” se păstrează.',
    clearConfirm: 'Șterge',
    clearFailed: 'Zilele descărcate nu s-au putut șterge',
  },
});
