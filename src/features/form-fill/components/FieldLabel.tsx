import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import type { FormField } from '../../../core/entities/FormField';

/** Looks like the label of a `TextField`. */
export function FieldLabel({ field }: { field: FormField }): ReactElement {
  return (
    <AppText variant="captionStrong" color="textSecondary">
      {field.label}
    </AppText>
  );
}
