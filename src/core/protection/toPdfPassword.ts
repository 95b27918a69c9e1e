import { truncateUtf8 } from '../text/truncateUtf8';

// ISO 32000-2, 7.6.4.3.3: writers hash only this many bytes, but PDFium hashes all that it gets.
export const MAX_PASSWORD_BYTES = 127;

/** Returns the form of a typed password that PDF readers have to be given. */
export function toPdfPassword(password: string): string {
  return truncateUtf8(password, MAX_PASSWORD_BYTES);
}
