/** Returns the index of the page that `text` numbers from 1, or undefined if there is no such page. */
export function parsePageNumber(text: string | undefined, pageCount: number): number | undefined {
  const pageNumber = Number(text);
  const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
  return isValid ? pageNumber - 1 : undefined;
}
