import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/form/TextField';
import { MAX_CROP_LENGTH_POINTS, MIN_CROP_LENGTH_POINTS } from '../../../core/geometry/cropArea';
import { formatLength } from '../../../core/geometry/lengthUnits';
import { SPACING } from '../../../theme/tokens';
import { useWindowClass } from '../../../theme/useWindowClass';
import type { CropForm, LengthName } from '../data/useCropForm';
import { useCropMessages } from '../useCropMessages';

const MAX_TEXT_LENGTH = 10;
const SIZE_ROWS: LengthName[][] = [['width', 'height']];
const MARGIN_ROWS: LengthName[][] = [
  ['top', 'bottom'],
  ['left', 'right'],
];

/** The four margins, or the width and the height of the custom page size. */
export function LengthFields({ form }: { form: CropForm }): ReactElement[] {
  const t = useCropMessages();
  const { language } = useTranslation().i18n;
  const { hasLargeText } = useWindowClass();
  const { area, unit, typedLengths } = form;
  const lengths = { ...area.margins, ...area.pageSize };
  const range = {
    min: formatLength(MIN_CROP_LENGTH_POINTS, unit, language),
    max: formatLength(MAX_CROP_LENGTH_POINTS, unit, language),
  };

  function renderField(name: LengthName): ReactElement {
    const typedLength = typedLengths[name];
    return (
      <View key={name} style={!hasLargeText && styles.field}>
        <TextField
          label={t(name)}
          keyboardType="decimal-pad"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          value={typedLength?.text ?? formatLength(lengths[name] ?? 0, unit, language)}
          error={typedLength?.error && t(typedLength.error, range)}
          onChangeText={(text) => form.typeLength(name, text)}
          trailing={
            <AppText variant="caption" color="textSecondary" style={styles.unit}>
              {unit}
            </AppText>
          }
        />
      </View>
    );
  }

  return (area.pageSize ? SIZE_ROWS : MARGIN_ROWS).map((names) => (
    <View key={names.join()} style={hasLargeText ? styles.stack : styles.row}>
      {names.map(renderField)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  field: { flex: 1 },
  unit: { paddingRight: 12 },
});
