/** Collapses whitespace and cuts to `maxLength` code units, never inside a surrogate pair. */
export function toSingleLine(text: string, maxLength: number): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
