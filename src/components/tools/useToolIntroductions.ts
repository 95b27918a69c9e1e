import { defineMessages } from '../../i18n/defineMessages';

/** What each tool does, under its id. Shown until the tool has an input. */
export const useToolIntroductions = defineMessages('toolIntroductions', {
  en: {
    aiMatch: 'Your AI matches a form’s fields to your profile. It never sees your details.',
    autoTag: 'Your AI reads a few passages and suggests tags that make a document easy to find.',
    batch: 'Compress or watermark up to 50 documents with one set of options.',
    compare:
      'Choose the original, then its revision. Added words show in green, removed ones in red.',
    compress: 'See the new size and compare the pages before you save. Text stays sharp.',
    crop: 'Drag a frame or type exact lengths, for one page or for all of them.',
    diagnostics: 'See what is wrong with a PDF, which fonts it uses and what makes it large.',
    export: 'Take a PDF’s text, tables or pages to another app.',
    extract: 'Save the photos and files inside a PDF, at their full quality.',
    imageToPdf: 'Each photo becomes a page, and its text becomes searchable.',
    merge: 'Choose two or more documents and put them in order. The originals stay as they are.',
    ocr: 'Reads the text of scanned pages on this phone, so that you can search and copy it.',
    officeToPdf: 'Convert a Word (.docx), Excel (.xlsx) or PowerPoint (.pptx) file on this phone.',
    protect: 'Add a password and restrictions, or remove them from a PDF that you can open.',
    sanitize: 'Check a PDF for metadata, links, attachments and hidden layers before you send it.',
    split: 'Save every page as its own PDF, or only the ranges that you choose.',
    watermark: 'Mark a copy as a draft, as confidential, or as meant for one recipient.',
  },
  es: {
    aiMatch: 'Tu IA relaciona los campos de un formulario con tu perfil, sin ver tus datos.',
    autoTag: 'Tu IA lee algunos pasajes y sugiere etiquetas para encontrar mejor el documento.',
    batch: 'Comprime hasta 50 documentos o ponles una marca de agua con las mismas opciones.',
    compare:
      'Elige el original y después su revisión. Lo añadido sale en verde y lo borrado, en rojo.',
    compress: 'Mira el nuevo tamaño y compara las páginas antes de guardar. El texto sigue nítido.',
    crop: 'Arrastra un marco o escribe las medidas exactas, para una página o para todas.',
    diagnostics: 'Descubre qué le pasa a un PDF, qué fuentes usa y por qué ocupa tanto.',
    export: 'Lleva el texto, las tablas o las páginas de un PDF a otra app.',
    extract: 'Guarda las fotos y los archivos que contiene un PDF, con toda su calidad.',
    imageToPdf: 'Cada foto se convierte en una página y podrás buscar en su texto.',
    merge: 'Elige dos o más documentos y ponlos en orden. Los originales no cambian.',
    ocr: 'Lee en este teléfono el texto de las páginas escaneadas para que puedas buscarlo y copiarlo.',
    officeToPdf: 'Convierte en este teléfono un archivo .docx, .xlsx o .pptx.',
    protect: 'Añade una contraseña y restricciones, o quítalas de un PDF que puedas abrir.',
    sanitize:
      'Revisa los metadatos, enlaces, adjuntos y capas ocultas de un PDF antes de enviarlo.',
    split: 'Guarda cada página en su propio PDF, o solo los intervalos que elijas.',
    watermark: 'Marca una copia como borrador, como confidencial o para un solo destinatario.',
  },
});
