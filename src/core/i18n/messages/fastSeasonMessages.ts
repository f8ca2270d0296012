import type { FastSeasonId } from '../../calendar/fastSeason';
import { defineMessages } from '../defineMessages';

export const fastSeasonMessages = defineMessages<Record<FastSeasonId, string>>({
  ru: {
    greatLent: 'Великий пост',
    apostlesFast: 'Петров пост',
    dormitionFast: 'Успенский пост',
    nativityFast: 'Рождественский пост',
    christmastide: 'Святки',
    publicanWeek: 'Седмица мытаря и фарисея',
    cheesefareWeek: 'Сырная седмица',
    brightWeek: 'Светлая седмица',
    trinityWeek: 'Троицкая седмица',
  },
  ro: {
    greatLent: 'Postul Mare',
    apostlesFast: 'Postul Sfinților Apostoli',
    dormitionFast: 'Postul Adormirii',
    nativityFast: 'Postul Crăciunului',
    christmastide: 'De la Crăciun la Bobotează',
    publicanWeek: 'Săptămâna Vameșului și a Fariseului',
    cheesefareWeek: 'Săptămâna Brânzei',
    brightWeek: 'Săptămâna Luminată',
    trinityWeek: 'Săptămâna Rusaliilor',
  },
});
