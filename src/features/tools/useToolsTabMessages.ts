import { defineMessages } from '../../i18n/defineMessages';

export const useToolsTabMessages = defineMessages('tools', {
  en: {
    convert: 'Convert',
    optimize: 'Optimize',
    organize: 'Organize',
    pro: 'Pro',
    title: 'Tools',
  },
  es: {
    convert: 'Convertir',
    optimize: 'Optimizar',
    organize: 'Organizar',
    pro: 'Pro',
    title: 'Herramientas',
  },
});
