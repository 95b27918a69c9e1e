import type { Document } from '../../core/entities/Document';
import type { FormField } from '../../core/entities/FormField';
import type { FieldChanges } from '../../core/forms/fieldValues';

/** The form that is being edited, with its unsaved values. */
export interface OpenForm {
  document: Document;
  fields: FormField[];
  changes: FieldChanges;
}
