import { readFile } from 'node:fs/promises';

/** Returns the first group of each match of the global `pattern` in a text file. */
export async function readMatches(filePath: string, pattern: RegExp): Promise<string[]> {
  const text = await readFile(filePath, 'utf8');
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
