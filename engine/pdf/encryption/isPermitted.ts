import { PERMISSION_NAMES, type Permissions } from '../../../src/core/protection/protection';
import { lookupNumber } from '../lookups';
import type { Encryption } from './Encryption';

export type Permission = 'read' | keyof Permissions;

// ISO 32000-2, table 22, which counts bits from 1. Any one of the listed bits grants a permission.
const BITS_BY_PERMISSION = {
  print: [3],
  modify: [4],
  copy: [5],
  annotate: [6],
  fillForms: [9, 6],
  assemble: [11],
};
const HIGH_QUALITY_PRINT_BIT = 12;
const REVISION_2_BITS_BY_PERMISSION = { ...BITS_BY_PERMISSION, fillForms: [6], assemble: [4] };

/** Returns the P entry. Reserved bits are set, and so is the one that screen readers need. */
export function encodePermissions(permissions: Permissions): number {
  let flags = ~0b11;
  for (const name of PERMISSION_NAMES.filter((candidate) => !permissions[candidate])) {
    flags &= ~toMask(BITS_BY_PERMISSION[name][0]);
  }
  return permissions.print ? flags : flags & ~toMask(HIGH_QUALITY_PRINT_BIT);
}

export function isPermitted(encryption: Encryption | undefined, permission: Permission): boolean {
  if (!encryption || permission === 'read') {
    return true;
  }
  const flags = lookupNumber(encryption.dictionary, 'P') ?? 0;
  const isRevision2 = lookupNumber(encryption.dictionary, 'R') === 2;
  const bits = (isRevision2 ? REVISION_2_BITS_BY_PERMISSION : BITS_BY_PERMISSION)[permission];
  return bits.some((bit) => (flags & toMask(bit)) !== 0) || encryption.hasOwnerAccess;
}

function toMask(bit: number): number {
  return 1 << (bit - 1);
}
