import { defineMessages } from '../defineMessages';

export const myChurchMessages = defineMessages({
  ru: {
    title: 'Мой храм',
    explanation:
      'Тропари и кондаки зависят от того, кому посвящён храм. Абзацы для вашего храма будут выделены, а для других — приглушены. Ничего не скрывается.',
    dedication: 'Посвящение храма',
    dedications: {
      none: { title: 'Не выбран', summary: 'Все абзацы выглядят одинаково' },
      lord: { title: 'Храм Господский', summary: 'Например, Троицкий или Преображенский' },
      theotokos: { title: 'Храм Богородицы', summary: 'Например, Успенский или Казанский' },
      saint: { title: 'Храм святого', summary: 'Например, Никольский или Ильинский' },
    },
  },
  ro: {
    title: 'Biserica mea',
    explanation:
      'Troparele și condacele depind de hram. Paragrafele pentru biserica dumneavoastră vor fi evidențiate, iar celelalte, estompate. Nimic nu se ascunde.',
    dedication: 'Hramul bisericii',
    dedications: {
      none: { title: 'Hram neales', summary: 'Toate paragrafele arată la fel' },
      lord: { title: 'Hramul Mântuitorului', summary: 'De exemplu, Înălțarea Domnului' },
      theotokos: { title: 'Hramul Maicii Domnului', summary: 'De exemplu, Adormirea sau Buna Vestire' },
      saint: { title: 'Hramul unui sfânt', summary: 'De exemplu, Sfântul Nicolae' },
    },
  },
});
