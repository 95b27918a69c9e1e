import { runProgram } from '../../runProgram';

const SINGLE_CHARACTER_WORD_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;

/** Returns the words of a PDF, tokenised as the Office corpus's README prescribes. */
export function readWords(pdfPath: string): string[] {
  const text = runProgram('pdftotext', [pdfPath, '-']).stdout.toString();
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Cf}\p{M}]/gu, '');
  return (
    normalizedText.replace(SINGLE_CHARACTER_WORD_PATTERN, ' $& ').match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
