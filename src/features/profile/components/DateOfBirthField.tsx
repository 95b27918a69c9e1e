import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/form/TextField';
import type { DateParts } from '../../../core/autofill/dateOfBirth';
import { useProfileKeyLabel } from '../../../i18n/useProfileKeyLabel';
import { SPACING } from '../../../theme/tokens';
import { useProfileMessages } from '../useProfileMessages';

const BOXES = [
  { part: 'day', digitCount: 2 },
  { part: 'month', digitCount: 2 },
  { part: 'year', digitCount: 4 },
] as const;

interface DateOfBirthFieldProps {
  value: DateParts;
  isInvalid: boolean;
  onChange: (value: DateParts) => void;
}

/** Three labelled boxes, which leave no doubt about the order of day and month. */
export function DateOfBirthField({
  value,
  isInvalid,
  onChange,
}: DateOfBirthFieldProps): ReactElement {
  const t = useProfileMessages();
  const label = useProfileKeyLabel()('dateOfBirth');
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <View style={styles.boxes}>
        {BOXES.map(({ part, digitCount }) => (
          <View key={part} style={styles.box}>
            <TextField
              label={t(part)}
              inputMode="numeric"
              maxLength={digitCount}
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </View>
        ))}
      </View>
      {isInvalid && (
        <AppText role="alert" variant="caption" color="danger">
          {t('invalidDate')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1 },
});
