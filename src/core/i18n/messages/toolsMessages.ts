import { defineMessages } from '../defineMessages';

export const toolsMessages = defineMessages({
  ru: {
    saints: { title: 'Святые', summary: 'По имени и дате' },
    paschalion: 'Пасхалия',
    formatNextPascha: (date: string) => `Пасха — ${date}`,
    mySaints: { title: 'Мои святые', summary: 'Ваши, родных и крестников' },
    nameDays: { title: 'Именины', summary: 'По имени и дню рождения' },
    baptismalName: { title: 'Имя для крещения', summary: 'По дню рождения' },
    bedside: { title: 'Ночной экран', summary: 'Часы и наступающий день' },
    settings: 'Настройки',
    russianOnlyTitle: 'Святые и Пасхалия — в русском издании',
    russianOnlyDetail: 'Чтобы открыть их, выберите Русскую Православную Церковь в разделе «Регион и язык».',
  },
  ro: {
    saints: { title: 'Sfinți', summary: 'După nume și dată' },
    paschalion: 'Pascalia',
    formatNextPascha: (date) => `Paștile — ${date}`,
    mySaints: { title: 'Sfinții mei', summary: 'Ai familiei și ai finilor' },
    nameDays: { title: 'Onomastici', summary: 'După nume și ziua nașterii' },
    baptismalName: { title: 'Nume de botez', summary: 'După ziua nașterii' },
    bedside: { title: 'Ecran de noapte', summary: 'Ceasul și ziua care vine' },
    settings: 'Setări',
    russianOnlyTitle: 'Sfinții și Pascalia sunt în ediția rusă',
    russianOnlyDetail: 'Pentru a le deschide, alegeți Biserica Ortodoxă Rusă la „Regiune și limbă”.',
  },
});
