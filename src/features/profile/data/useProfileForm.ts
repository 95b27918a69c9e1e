import { isEqual, mapValues, omit } from 'es-toolkit';
import { useState } from 'react';

import { parseDateOfBirth, toDateParts, type DateParts } from '../../../core/autofill/dateOfBirth';
import { isStandardProfileKey, type Profile } from '../../../core/entities/Profile';

export interface ProfileForm {
  /** As typed, without `dateOfBirth`. */
  fields: Profile['fields'];
  dateParts: DateParts;
  /** What Save stores. Undefined while the date of birth is invalid. */
  profile: Profile | undefined;
  hasChanges: boolean;
  setField: (key: string, value: string) => void;
  removeField: (key: string) => void;
  setDateParts: (dateParts: DateParts) => void;
}

export function useProfileForm(savedProfile: Profile): ProfileForm {
  const [fields, setFields] = useState(() => omit(savedProfile.fields, ['dateOfBirth']));
  const [dateParts, setDateParts] = useState(() => toDateParts(savedProfile.fields.dateOfBirth));
  const [now] = useState(() => new Date());

  const dateOfBirth = parseDateOfBirth(dateParts, now);
  const profile = dateOfBirth === undefined ? undefined : toProfile({ ...fields, dateOfBirth });
  return {
    fields,
    dateParts,
    profile,
    hasChanges: !isEqual(profile, savedProfile),
    setField: (key, value) => setFields((current) => ({ ...current, [key]: value })),
    removeField: (key) => setFields((current) => omit(current, [key])),
    setDateParts,
  };
}

/** A custom key stays without a value, since the user added it. */
function toProfile(typedFields: Profile['fields']): Profile {
  const entries = Object.entries(mapValues(typedFields, (value) => value.trim()));
  const keptEntries = entries.filter(([key, value]) => value !== '' || !isStandardProfileKey(key));
  return { fields: Object.fromEntries(keptEntries) };
}
