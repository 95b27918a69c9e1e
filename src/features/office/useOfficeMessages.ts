import { defineMessages } from '../../i18n/defineMessages';

export const useOfficeMessages = defineMessages('office', {
  en: {
    file: 'File',
    chooseFile: 'Choose a file',
    changeFile: 'Change file',
    formats: 'Word (.docx), Excel (.xlsx) or PowerPoint (.pptx)',
    explanation:
      'Converted on this phone, with text that you can search and copy. Fonts that the phone lacks are replaced by similar ones, so lines may break differently.',
    omissionCount_one:
      '{{count}} item could not be converted. A labelled frame marks its position.',
    omissionCount_other:
      '{{count}} items could not be converted. Labelled frames mark their positions.',
    omissionPages_one: 'Page {{pages}}',
    omissionPages_other: 'Pages {{pages}}',
    picture: 'Picture not converted',
    chart: 'Chart not converted',
    diagram: 'Diagram not converted',
    object: 'Object not converted',
  },
  es: {
    file: 'Archivo',
    chooseFile: 'Elegir un archivo',
    changeFile: 'Cambiar de archivo',
    formats: 'Word (.docx), Excel (.xlsx) o PowerPoint (.pptx)',
    explanation:
      'Se convierte en este teléfono, con texto que puedes buscar y copiar. Las fuentes que el teléfono no tiene se sustituyen por otras parecidas, así que los saltos de línea pueden variar.',
    omissionCount_one: 'No se pudo convertir {{count}} elemento. Un recuadro marca su posición.',
    omissionCount_other:
      'No se pudieron convertir {{count}} elementos. Unos recuadros marcan su posición.',
    omissionPages_one: 'Página {{pages}}',
    omissionPages_other: 'Páginas {{pages}}',
    picture: 'Imagen no convertida',
    chart: 'Gráfico no convertido',
    diagram: 'Diagrama no convertido',
    object: 'Objeto no convertido',
  },
});
