import { defineMessages } from '../../i18n/defineMessages';

export const useBatchMessages = defineMessages('batch', {
  en: {
    failureCount_one: '{{count}} of {{total}} files could not be processed. It is unchanged.',
    failureCount_other: '{{count}} of {{total}} files could not be processed. They are unchanged.',
    preview: 'Preview of the first document',
    summary: 'Summary',
    tool: 'Tool',
    totalSaving: '{{size}} smaller in total.',
    watermarked: 'Watermark added',
  },
  es: {
    failureCount_one: 'No se ha podido procesar {{count}} de {{total}} archivos. Sigue igual.',
    failureCount_other: 'No se han podido procesar {{count}} de {{total}} archivos. Siguen igual.',
    preview: 'Vista previa del primer documento',
    summary: 'Resumen',
    tool: 'Herramienta',
    totalSaving: 'En total ocupan {{size}} menos.',
    watermarked: 'Marca de agua añadida',
  },
});
