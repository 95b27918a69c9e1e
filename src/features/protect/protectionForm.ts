import { encryptDocument } from '../../core/operations/encryptDocument';
import {
  PERMISSION_NAMES,
  permissionsSchema,
  type Permissions,
} from '../../core/protection/protection';
import type { Protection } from '../../use-cases/tools/protectTool';

/** A new password is typed twice. */
export interface PasswordEntry {
  password: string;
  repetition: string;
}

export interface ProtectionForm {
  user: PasswordEntry;
  owner: PasswordEntry;
  permissions: Permissions;
}

export const EMPTY_PROTECTION_FORM: ProtectionForm = {
  user: { password: '', repetition: '' },
  owner: { password: '', repetition: '' },
  permissions: permissionsSchema.parse({}),
};

/** Returns undefined while the form is incomplete or invalid. */
export function parseProtectionForm({
  user,
  owner,
  permissions,
}: ProtectionForm): Protection | undefined {
  const isRepeated = [user, owner].every(({ password, repetition }) => password === repetition);
  const options = { userPassword: user.password, ownerPassword: owner.password, permissions };
  return isRepeated ? encryptDocument.optionsSchema.safeParse(options).data : undefined;
}

export function listRestrictions({ permissions }: ProtectionForm): (keyof Permissions)[] {
  return PERMISSION_NAMES.filter((name) => !permissions[name]);
}

/** Otherwise everyone who can open the document is its owner, and no restriction applies. */
export function hasDistinctOwnerPassword({ user, owner }: ProtectionForm): boolean {
  return owner.password !== '' && owner.password !== user.password;
}
