import * as z from 'zod';

export const STANDARD_PROFILE_KEYS = [
  'fullName',
  'firstName',
  'lastName',
  'email',
  'phone',
  'address',
  'dateOfBirth',
  'company',
] as const;

const ADDRESS_PART_KEYS = ['street', 'city', 'state', 'postalCode'] as const;

export const MAX_PROFILE_KEY_LENGTH = 60;
export const MAX_PROFILE_VALUE_LENGTH = 1000;

/**
 * A custom key is the name that the user gave it. `dateOfBirth` is "yyyy-MM-dd". `firstName` and
 * `lastName` are optional corrections of what `fullName` implies.
 */
export const profileSchema = z.object({ fields: z.record(z.string(), z.string()) });

export type Profile = z.infer<typeof profileSchema>;
export type StandardProfileKey = (typeof STANDARD_PROFILE_KEYS)[number];

export function isStandardProfileKey(key: string): key is StandardProfileKey {
  return STANDARD_PROFILE_KEYS.some((standardKey) => standardKey === key);
}

/** Whether the app, and not the user, names the key. */
export function isNamedProfileKey(
  key: string,
): key is StandardProfileKey | (typeof ADDRESS_PART_KEYS)[number] {
  return isStandardProfileKey(key) || ADDRESS_PART_KEYS.some((partKey) => partKey === key);
}

export function isProfileEmpty({ fields }: Profile): boolean {
  return Object.values(fields).every((value) => value === '');
}
