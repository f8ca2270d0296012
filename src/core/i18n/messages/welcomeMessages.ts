import { defineMessages } from '../defineMessages';

export const welcomeMessages = defineMessages({
  ru: {
    tagline: 'Богослужебные указания на каждый день, даже без интернета.',
    continue: 'Продолжить',
    disclaimer: 'Независимый проект. Без регистрации и рекламы.',
  },
  ro: {
    tagline: 'Rânduiala slujbelor de fiecare zi, chiar și fără internet.',
    continue: 'Continuă',
    disclaimer: 'Proiect independent. Fără cont, fără reclame.',
  },
});
