import { defineMessages } from '../../i18n/defineMessages';

export const useSplitMessages = defineMessages('split', {
  en: {
    everyPage: 'Every page',
    fileCount_one: '{{count, number}} new file',
    fileCount_other: '{{count, number}} new files',
    mode: 'How to split',
    pageRanges: 'Page ranges',
    pageRangesHint: 'Each range becomes one file. Separate them with commas.',
    summary_one: 'The original stays in your Library.',
    summary_other: 'They go into a new folder. The original stays in your Library.',
  },
  es: {
    everyPage: 'Cada página',
    fileCount_one: '{{count, number}} archivo nuevo',
    fileCount_other: '{{count, number}} archivos nuevos',
    mode: 'Cómo dividir',
    pageRanges: 'Intervalos',
    pageRangesHint: 'Cada intervalo será un archivo. Sepáralos con comas.',
    summary_one: 'El original sigue en tu biblioteca.',
    summary_other: 'Irán a una carpeta nueva. El original sigue en tu biblioteca.',
  },
});
