import { defineMessages } from '../defineMessages';

export const yearMessages = defineMessages({
  ru: {
    year: 'Год',
    previousYear: 'Предыдущий год',
    nextYear: 'Следующий год',
    earlierYears: 'Более ранние годы',
    laterYears: 'Более поздние годы',
  },
  ro: {
    year: 'Anul',
    previousYear: 'Anul precedent',
    nextYear: 'Anul următor',
    earlierYears: 'Anii anteriori',
    laterYears: 'Anii următori',
  },
});
