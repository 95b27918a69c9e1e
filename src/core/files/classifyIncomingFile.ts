import mime from 'mime';

import type { IncomingFile } from '../ports/IncomingFileSource';
import { splitFileName } from './fileNames';
import { getMimeType, PDF_MIME_TYPE } from './getMimeType';
import { OFFICE_MIME_TYPES } from './officeMimeTypes';

type FileKind = 'pdf' | 'image' | 'office' | 'unknown';

/** An Android provider can name a file "IMG 12" and give its type separately. The name then gets it. */
export function classifyIncomingFile(file: IncomingFile): IncomingFile & { kind: FileKind } {
  const mimeType = file.mimeType ?? '';
  const nameKind = getFileKind(getMimeType(splitFileName(file.name).extension));
  const declaredKind = getFileKind(mimeType);
  if (nameKind !== 'unknown' || declaredKind === 'unknown') {
    return { ...file, kind: nameKind };
  }
  const extension = mime.getExtension(mimeType);
  return { ...file, kind: declaredKind, name: extension ? `${file.name}.${extension}` : file.name };
}

function getFileKind(mimeType: string): FileKind {
  if (mimeType === PDF_MIME_TYPE) {
    return 'pdf';
  }
  if (mimeType.startsWith('image/')) {
    return 'image';
  }
  return OFFICE_MIME_TYPES.includes(mimeType) ? 'office' : 'unknown';
}
