import { defineMessages } from '../../i18n/defineMessages';

export const useCompareMessages = defineMessages('compare', {
  en: {
    changeDocuments: 'Change the documents',
    changePosition: 'Page {{pageNumber}}: change {{changeNumber}} of {{changeCount}}',
    deletions: 'Deleted',
    insertions: 'Inserted',
    missingPage: 'No such page',
    nextChange: 'Next change',
    noChanges: 'The two documents have the same words.',
    noChangesOnPage: 'Page {{pageNumber}} has no changes.',
    orderHint:
      'The first document is the original, and the second is its revision. Words are compared; pictures and formatting are not.',
    original: 'Original',
    page: 'Page',
    pageRow:
      'Page {{pageNumber}}: {{insertions}} inserted, {{deletions}} deleted, {{unchanged}} unchanged',
    previousChange: 'Previous change',
    revised: 'Revised',
    sideBySide: 'Side by side',
    table: 'By page',
    textless_one:
      '{{count}} page has no text and was not compared. If it is a scan, use Recognize text on both documents first.',
    textless_other:
      '{{count}} pages have no text and were not compared. If they are scans, use Recognize text on both documents first.',
    unchanged: 'Unchanged',
    view: 'View',
  },
  es: {
    changeDocuments: 'Cambiar los documentos',
    changePosition: 'Página {{pageNumber}}: cambio {{changeNumber}} de {{changeCount}}',
    deletions: 'Borradas',
    insertions: 'Añadidas',
    missingPage: 'Esta página no existe',
    nextChange: 'Cambio siguiente',
    noChanges: 'Los dos documentos tienen las mismas palabras.',
    noChangesOnPage: 'La página {{pageNumber}} no tiene cambios.',
    orderHint:
      'El primer documento es el original y el segundo, su revisión. Se comparan las palabras, no las imágenes ni el formato.',
    original: 'Original',
    page: 'Página',
    pageRow:
      'Página {{pageNumber}}: {{insertions}} añadidas, {{deletions}} borradas, {{unchanged}} iguales',
    previousChange: 'Cambio anterior',
    revised: 'Revisión',
    sideBySide: 'En paralelo',
    table: 'Por página',
    textless_one:
      '{{count}} página no tiene texto y no se ha comparado. Si es un escaneo, usa antes Reconocer texto en los dos documentos.',
    textless_other:
      '{{count}} páginas no tienen texto y no se han comparado. Si son escaneos, usa antes Reconocer texto en los dos documentos.',
    unchanged: 'Iguales',
    view: 'Vista',
  },
});
