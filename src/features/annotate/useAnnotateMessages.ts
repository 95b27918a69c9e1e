import { defineMessages } from '../../i18n/defineMessages';

export const useAnnotateMessages = defineMessages('annotate', {
  en: {
    eraser: 'Eraser',
    eraserHint: 'Drag over a stroke or a text to erase it.',
    highlight: 'Highlighter',
    ink: 'Pen',
    text: 'Text',
    textHint: 'Tap the page to add text.',
    width: 'Width',
  },
  es: {
    eraser: 'Borrador',
    eraserHint: 'Pasa el dedo sobre un trazo o un texto para borrarlo.',
    highlight: 'Resaltador',
    ink: 'Bolígrafo',
    text: 'Texto',
    textHint: 'Toca la página para añadir texto.',
    width: 'Grosor',
  },
});
