import mime from 'mime';

export const PDF_MIME_TYPE = 'application/pdf';

export function getMimeType(fileName: string): string {
  return mime.getType(fileName) ?? 'application/octet-stream';
}
