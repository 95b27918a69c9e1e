import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldValue, FormField } from '../../../core/entities/FormField';

export interface FieldControlProps {
  field: FormField;
  value: FieldValue;
  inputRef: Ref<TextInput>;
  /** Makes this the field that the page crop shows. */
  onActivate: () => void;
  onChange: (value: FieldValue) => void;
  /** The keyboard's Next key. */
  onSubmit: () => void;
}
