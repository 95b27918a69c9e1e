import {
  MAX_SIGNATURE_NAME_LENGTH,
  signatureSchema,
  type Signature,
} from '../core/entities/Signature';
import { toSingleLine } from '../core/text/toSingleLine';
import type { DocumentRuntime } from './Runtime';

export type SignatureFields = Pick<Signature, 'name' | 'svgPath' | 'color'>;

/** Adds a signature, or updates the one whose `id` the fields carry. */
export async function saveSignature(
  { services, storage }: DocumentRuntime,
  fields: SignatureFields | Signature,
): Promise<Signature> {
  const signature = signatureSchema.parse({
    id: services.createId(),
    createdAt: new Date().toISOString(),
    ...fields,
    name: toSingleLine(fields.name, MAX_SIGNATURE_NAME_LENGTH),
  });
  await storage.signatures.putRecord(signature);
  return signature;
}
