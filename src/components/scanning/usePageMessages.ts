import { defineMessages } from '../../i18n/defineMessages';

export const usePageMessages = defineMessages('imagePages', {
  en: {
    a4: 'A4',
    a4Description: '210 × 297 mm',
    fit: 'Fit',
    fitDescription: 'The picture’s own size',
    legal: 'Legal',
    legalDescription: '8.5 × 14 in',
    letter: 'Letter',
    letterDescription: '8.5 × 11 in',
    moveEarlier: 'Move page earlier',
    moveLater: 'Move page later',
    pageSize: 'Page size',
  },
  es: {
    a4: 'A4',
    a4Description: '210 × 297 mm',
    fit: 'Ajustar',
    fitDescription: 'El tamaño de la propia imagen',
    legal: 'Legal',
    legalDescription: '216 × 356 mm',
    letter: 'Carta',
    letterDescription: '216 × 279 mm',
    moveEarlier: 'Mover la página antes',
    moveLater: 'Mover la página después',
    pageSize: 'Tamaño de página',
  },
});
