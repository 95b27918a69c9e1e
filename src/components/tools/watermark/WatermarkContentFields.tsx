import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WATERMARK_TEXT_LENGTH } from '../../../core/operations/addWatermark';
import { SPACING } from '../../../theme/tokens';
import { SegmentedControl } from '../../form/SegmentedControl';
import { TextField } from '../../form/TextField';
import type { WatermarkForm } from './useWatermarkForm';
import { useWatermarkMessages } from './useWatermarkMessages';
import { WatermarkImagePicker } from './WatermarkImagePicker';

/** The text or the image of the mark. */
export function WatermarkContentFields({ form }: { form: WatermarkForm }): ReactElement {
  const t = useWatermarkMessages();
  const { fields, updateFields } = form;
  return (
    <View style={styles.fields}>
      <SegmentedControl
        label={t('kind')}
        options={[
          { value: 'text', label: t('text') },
          { value: 'image', label: t('image') },
        ]}
        value={fields.kind}
        onChange={(kind) => updateFields({ kind })}
      />
      {fields.kind === 'text' ? (
        <TextField
          label={t('textLabel')}
          multiline
          maxLength={MAX_WATERMARK_TEXT_LENGTH}
          value={fields.text}
          onChangeText={(text) => updateFields({ text })}
        />
      ) : (
        <WatermarkImagePicker
          imageFile={fields.imageFile}
          onChange={(imageFile) => updateFields({ imageFile })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
