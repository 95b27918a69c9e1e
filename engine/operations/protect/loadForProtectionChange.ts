import { PERMISSION_NAMES } from '../../../src/core/protection/protection';
import type { EditablePdf } from '../../pdf/EditablePdf';
import { isPermitted } from '../../pdf/encryption/isPermitted';
import { loadPdf } from '../../pdf/loadPdf';
import { createFileError } from '../../runtime/createFileError';
import type { InputFile } from '../../runtime/OperationContext';

/** Changing or removing protection lifts every restriction, so it needs every permission. */
export async function loadForProtectionChange(file: InputFile): Promise<EditablePdf> {
  const pdf = await loadPdf(file, 'read');
  const withheldPermission = PERMISSION_NAMES.find((name) => !isPermitted(pdf.encryption, name));
  if (withheldPermission) {
    throw createFileError(
      'ownerPasswordRequired',
      file,
      `permission "${withheldPermission}" is withheld`,
    );
  }
  return pdf;
}
