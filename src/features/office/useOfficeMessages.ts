import { defineMessages } from '../../i18n/defineMessages';

export const useOfficeMessages = defineMessages('office', {
  en: {
    chooseFile: 'Choose a file',
    explanation:
      'Converted on this phone, with text that you can search and copy. Fonts that the phone lacks are replaced by similar ones, so lines may break differently.',
    omissionCount_one:
      '{{count}} item could not be converted. A labelled frame marks its position.',
    omissionCount_other:
      '{{count}} items could not be converted. Labelled frames mark their positions.',
    picture: 'Picture not converted',
    chart: 'Chart not converted',
    diagram: 'Diagram not converted',
    object: 'Object not converted',
    chartDetail: 'Chart details not converted',
    formatting: 'Conditional format not applied',
  },
  es: {
    chooseFile: 'Elegir un archivo',
    explanation:
      'Se convierte en este teléfono, con texto que puedes buscar y copiar. Las fuentes que el teléfono no tiene se sustituyen por otras parecidas, así que los saltos de línea pueden variar.',
    omissionCount_one:
      'No se ha podido convertir {{count}} elemento. Un recuadro marca su posición.',
    omissionCount_other:
      'No se han podido convertir {{count}} elementos. Unos recuadros marcan su posición.',
    picture: 'Imagen no convertida',
    chart: 'Gráfico no convertido',
    diagram: 'Diagrama no convertido',
    object: 'Objeto no convertido',
    chartDetail: 'Detalles del gráfico no convertidos',
    formatting: 'Formato condicional no aplicado',
  },
});
