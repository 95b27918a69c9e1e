import { defineMessages } from '../../i18n/defineMessages';

export const useViewerMessages = defineMessages('viewer', {
  en: {
    contents: 'Table of contents',
    fill: 'Fill',
    find: 'Find in document',
    go: 'Go',
    goToPage: 'Go to page',
    invalidPage: 'Enter a number from 1 to {{pageCount}}.',
    noContentsMessage: 'Use the thumbnails or Find to move around.',
    noContentsTitle: 'This PDF has no table of contents',
    noMatches: 'No matches',
    pageField: 'Page number',
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    organize: 'Organize',
    print: 'Print',
  },
  es: {
    contents: 'Índice',
    fill: 'Rellenar',
    find: 'Buscar en el documento',
    go: 'Ir',
    goToPage: 'Ir a la página',
    invalidPage: 'Escribe un número del 1 al {{pageCount}}.',
    noContentsMessage: 'Usa las miniaturas o la búsqueda para moverte.',
    noContentsTitle: 'Este PDF no tiene índice',
    noMatches: 'Sin coincidencias',
    pageField: 'Número de página',
    pagePosition: 'Página {{pageNumber}} de {{pageCount}}',
    organize: 'Organizar',
    print: 'Imprimir',
  },
});
