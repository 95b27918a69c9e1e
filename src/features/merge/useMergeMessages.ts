import { defineMessages } from '../../i18n/defineMessages';

export const useMergeMessages = defineMessages('merge', {
  en: {
    defaultTitle: '{{title}} (merged)',
    summary: '{{count, number}} pages, in the order above. The originals stay in your Library.',
    title: 'Name of the new PDF',
  },
  es: {
    defaultTitle: '{{title}} (unido)',
    summary:
      '{{count, number}} páginas, en el orden de arriba. Los originales siguen en tu biblioteca.',
    title: 'Nombre del nuevo PDF',
  },
});
