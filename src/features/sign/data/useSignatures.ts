import { sortBy } from 'es-toolkit';

import type { Signature } from '../../../core/entities/Signature';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';

export function useSignatures(): Signature[] {
  return sortBy(useObservable(useRuntime().storage.signatures.records), ['createdAt']);
}
