import { defineMessages } from '../../i18n/defineMessages';

export const useOcrMessages = defineMessages('ocr', {
  en: {
    added_one: '{{count, number}} word is now searchable.',
    added_other: '{{count, number}} words are now searchable.',
    alreadySearchable: 'Every page already has its text.',
    note: 'Adds invisible text to scanned pages, so that you can search and copy it. The pages look the same.',
    nothingFound:
      'No new text was found. If some is missing, check the language and that the pages are upright.',
  },
  es: {
    added_one: 'Ya se puede buscar {{count, number}} palabra.',
    added_other: 'Ya se pueden buscar {{count, number}} palabras.',
    alreadySearchable: 'Todas las páginas ya tienen su texto.',
    note: 'Añade texto invisible a las páginas escaneadas para que puedas buscarlo y copiarlo. Las páginas se ven igual.',
    nothingFound:
      'No se ha encontrado texto nuevo. Si falta algo, comprueba el idioma y que las páginas no estén giradas.',
  },
});
