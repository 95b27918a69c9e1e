import * as z from 'zod';

import { toPdfPassword } from './toPdfPassword';

export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 128;

export type PasswordProblem = 'tooShort' | 'tooLong' | 'ambiguousCharacter';

/** What someone who has only the user password may do. */
export const permissionsSchema = z.object({
  print: z.boolean().default(true),
  copy: z.boolean().default(true),
  modify: z.boolean().default(true),
  annotate: z.boolean().default(true),
  fillForms: z.boolean().default(true),
  assemble: z.boolean().default(true),
});

export type Permissions = z.infer<typeof permissionsSchema>;

export const PERMISSION_NAMES = permissionsSchema.keyof().options;

export const newPasswordSchema = z.string().superRefine((password, context) => {
  const problem = findPasswordProblem(password);
  if (problem) {
    context.addIssue({ code: 'custom', message: `password is rejected as ${problem}` });
  }
});

/** Checks a password that is about to be set. An existing password may be anything. */
export function findPasswordProblem(password: string): PasswordProblem | undefined {
  const characterCount = Array.from(password).length;
  if (characterCount < MIN_PASSWORD_LENGTH) {
    return 'tooShort';
  }
  if (characterCount > MAX_PASSWORD_LENGTH || isTruncatedInsideCharacter(password)) {
    return 'tooLong';
  }
  return findAmbiguousCharacter(password) === undefined ? undefined : 'ambiguousCharacter';
}

/**
 * ISO 32000-2, 7.6.4.3.3 has readers normalize a password, but only some do. No file can open in
 * all of them if normalization changes its password, as it does "º" or a full-width "！".
 */
export function findAmbiguousCharacter(password: string): string | undefined {
  const normalizedCharacters = Array.from(password.normalize('NFKC'));
  return Array.from(password).find((character, index) => character !== normalizedCharacters[index]);
}

/** Readers hash 127 bytes, and the viewers of phones cannot be given a part of a character. */
function isTruncatedInsideCharacter(password: string): boolean {
  const truncatedPassword = toPdfPassword(password);
  const hasSpareByte = toPdfPassword(`${truncatedPassword}.`) !== truncatedPassword;
  return truncatedPassword !== password && hasSpareByte;
}
