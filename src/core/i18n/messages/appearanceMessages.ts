import { defineMessages } from '../defineMessages';

export const appearanceMessages = defineMessages({
  ru: {
    title: 'Оформление',
    theme: 'Тема',
    themes: {
      light: { title: 'Светлая', summary: 'Для дневного света' },
      dark: { title: 'Тёмная', summary: 'Для вечера' },
      church: { title: 'Храмовая', summary: 'Тёплая и приглушённая, не слепит на службе' },
    },
    previewLabel: 'Так выглядит текст',
    previewText: 'Указания, чтения и сноски будут набраны этим размером.',
    formatSummary: (themeTitle: string, textScale: number) => `${themeTitle} тема · текст ${textScale}%`,
  },
  ro: {
    title: 'Aspect',
    theme: 'Tema',
    themes: {
      light: { title: 'Luminoasă', summary: 'Pentru lumina zilei' },
      dark: { title: 'Întunecată', summary: 'Pentru seară' },
      church: { title: 'De biserică', summary: 'Caldă și discretă, pentru timpul slujbei' },
    },
    previewLabel: 'Așa arată textul',
    previewText: 'Rânduiala, citirile și notele vor avea această mărime.',
    formatSummary: (themeTitle, textScale) => `Temă ${themeTitle.toLowerCase()} · text ${textScale}%`,
  },
});
