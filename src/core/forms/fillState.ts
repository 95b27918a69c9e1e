import { isEqual, union } from 'es-toolkit';
import * as z from 'zod';

import type { FieldMatch } from '../autofill/matchProfile';
import { fieldValueSchema, type FieldValue, type FormField } from '../entities/FormField';

/** The unsaved work of the Fill editor. */
export const fillStateSchema = z.object({
  changes: z.record(z.string(), fieldValueSchema),
  /** The fields whose value came from the profile and was not edited since. */
  autofilledNames: z.array(z.string()),
});

export type FillState = z.infer<typeof fillStateSchema>;

export const INITIAL_FILL_STATE: FillState = { changes: {}, autofilledNames: [] };

/** Sets one of `fields`, and clears the other checkboxes of its exclusive group. */
export function setFieldValue(
  state: FillState,
  fields: FormField[],
  field: FormField,
  value: FieldValue,
): FillState {
  const valuesByName = new Map(Object.entries(state.changes));
  const affectedFields =
    field.exclusiveGroup === null || value === ''
      ? [field]
      : fields.filter(
          (other) => other.exclusiveGroup === field.exclusiveGroup && !other.isReadOnly,
        );
  for (const { name, value: savedValue } of affectedFields) {
    const nextValue = name === field.name ? value : '';
    if (isEqual(nextValue, savedValue)) {
      valuesByName.delete(name);
    } else {
      valuesByName.set(name, nextValue);
    }
  }
  return {
    changes: Object.fromEntries(valuesByName),
    autofilledNames: state.autofilledNames.filter((name) => name !== field.name),
  };
}

export function applyMatches(state: FillState, matches: FieldMatch[]): FillState {
  const values = Object.fromEntries(matches.map(({ field, value }) => [field.name, value]));
  return {
    changes: { ...state.changes, ...values },
    autofilledNames: union(state.autofilledNames, Object.keys(values)),
  };
}
