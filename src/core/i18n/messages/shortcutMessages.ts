import { defineMessages } from '../defineMessages';

export const shortcutMessages = defineMessages({
  ru: { today: 'Сегодня', tomorrow: 'Завтра', calendar: 'Календарь', readings: 'Чтения дня' },
  ro: { today: 'Astăzi', tomorrow: 'Mâine', calendar: 'Calendar', readings: 'Citirile zilei' },
});
