import { getMimeType } from './getMimeType';

const SUPPORTED_EXTENSIONS = [
  'docx',
  'docm',
  'dotx',
  'xlsx',
  'xlsm',
  'xltx',
  'pptx',
  'pptm',
  'ppsx',
  'potx',
];
// These can be picked too: an explanation helps more than a greyed-out file.
const EXPLAINED_EXTENSIONS = ['doc', 'xls', 'ppt', 'odt', 'ods', 'odp', 'rtf'];

export const OFFICE_MIME_TYPES = [...SUPPORTED_EXTENSIONS, ...EXPLAINED_EXTENSIONS].map(
  (extension) => getMimeType(`file.${extension}`),
);
