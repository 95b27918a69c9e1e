import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatFieldValue, isSingleCheckbox } from '../../../core/forms/fieldValues';
import { SPACING } from '../../../theme/tokens';
import { useFillMessages } from '../useFillMessages';
import type { FieldControlProps } from './FieldControlProps';
import { FieldLabel } from './FieldLabel';

/** A read-only field or a signature field. */
export function StaticField({ field, value }: FieldControlProps): ReactElement {
  const t = useFillMessages();
  const isSignature = field.type === 'signature';
  const isChecked = isSingleCheckbox(field) && value !== '';
  return (
    <>
      <FieldLabel field={field} />
      {!isSignature && (
        <AppText>{isChecked ? t('checked') : formatFieldValue(field, value) || t('empty')}</AppText>
      )}
      <View style={styles.note}>
        <Icon icon={isSignature ? Signature : Lock} color="textSecondary" size={14} />
        <AppText variant="caption" color="textSecondary" style={styles.noteText}>
          {t(isSignature ? 'signatureHint' : 'readOnly')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  noteText: { flex: 1 },
});
