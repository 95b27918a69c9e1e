import { defineMessages } from '../../i18n/defineMessages';

export const useFontMessages = defineMessages('fonts', {
  en: {
    bundled: 'Built in',
    deleteDescription: 'Documents that you saved with this font keep it.',
    deleteFont: 'Delete {{family}}',
    deleteTitle: 'Delete “{{family}}”?',
    emptyMessage: 'Import a .ttf or .otf file to write with it in Annotate and Sign.',
    emptyTitle: 'No fonts of your own yet',
    handwritingFont: 'Handwriting',
    import: 'Import font',
    imported: 'Your fonts',
    monospaceFont: 'Monospace',
    sample: 'The quick brown fox',
    sansFont: 'Sans serif',
    serifFont: 'Serif',
  },
  es: {
    bundled: 'Incluidas',
    deleteDescription: 'Los documentos que guardaste con esta fuente la conservan.',
    deleteFont: 'Eliminar {{family}}',
    deleteTitle: '¿Eliminar «{{family}}»?',
    emptyMessage: 'Importa un archivo .ttf u .otf para escribir con él en Anotar y Firmar.',
    emptyTitle: 'Aún no tienes fuentes propias',
    handwritingFont: 'Manuscrita',
    import: 'Importar fuente',
    imported: 'Tus fuentes',
    monospaceFont: 'Monoespaciada',
    sample: 'El veloz murciélago',
    sansFont: 'Sin serifa',
    serifFont: 'Con serifa',
  },
});
