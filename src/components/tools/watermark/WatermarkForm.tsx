import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../core/entities/Document';
import {
  DEFAULT_WATERMARK_COLOR,
  MAX_WATERMARK_TEXT_LENGTH,
} from '../../../core/operations/addWatermark';
import { watermarkLayoutSchema } from '../../../core/tools/layOutWatermark';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { SPACING } from '../../../theme/tokens';
import { ColorSwatches, type Swatch } from '../../form/ColorSwatches';
import { SegmentedControl } from '../../form/SegmentedControl';
import { SelectRow } from '../../form/SelectRow';
import { SliderRow } from '../../form/SliderRow';
import { TextField } from '../../form/TextField';
import { GroupedCard, Section } from '../../GroupedCard';
import type { WatermarkFormState } from './useWatermarkForm';
import { useWatermarkMessages } from './useWatermarkMessages';
import { WatermarkImagePicker } from './WatermarkImagePicker';
import { WatermarkPreview } from './WatermarkPreview';

const POSITIONS = watermarkLayoutSchema.shape.position.unwrap().options;
const SWATCHES: Swatch[] = [
  { name: 'gray', color: DEFAULT_WATERMARK_COLOR },
  { name: 'black', color: '#000000' },
  { name: 'red', color: '#dc2626' },
  { name: 'blue', color: '#2563eb' },
  { name: 'green', color: '#047857' },
];

interface WatermarkFormProps {
  /** The document that the preview shows. */
  document: Document;
  form: WatermarkFormState;
}

/** The options and the live preview that Watermark and Batch share. */
export function WatermarkForm({ document, form }: WatermarkFormProps): ReactElement {
  const t = useWatermarkMessages();
  const getErrorMessage = useErrorMessage();
  const { fields, style, pageRangeError, updateFields, updateStyle } = form;
  return (
    <>
      <View style={styles.content}>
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
      <Section>
        <WatermarkPreview key={document.id} document={document} form={form} />
        <GroupedCard>
          {fields.kind === 'text' && (
            <ColorSwatches
              swatches={SWATCHES}
              value={fields.color}
              onChange={(color) => updateFields({ color })}
            />
          )}
          <PercentSlider
            label={t('opacity')}
            fraction={style.opacity}
            onChange={(opacity) => updateStyle({ opacity })}
          />
          <PercentSlider
            label={t('size')}
            fraction={style.scale}
            onChange={(scale) => updateStyle({ scale })}
          />
          <SliderRow
            label={t('rotation')}
            valueLabel={`${style.rotationDeg}°`}
            value={style.rotationDeg}
            min={-180}
            max={180}
            step={5}
            onChange={(rotationDeg) => updateStyle({ rotationDeg })}
          />
          <SelectRow
            label={t('position')}
            options={POSITIONS.map((position) => ({ value: position, label: t(position) }))}
            value={style.position}
            onChange={(position) => updateStyle({ position })}
          />
        </GroupedCard>
      </Section>
      <TextField
        label={t('pages')}
        placeholder={t('allPages')}
        hint={t('pagesHint')}
        error={pageRangeError ? getErrorMessage(pageRangeError) : undefined}
        keyboardType="numbers-and-punctuation"
        value={fields.pageRangeText}
        onChangeText={(pageRangeText) => updateFields({ pageRangeText })}
      />
    </>
  );
}

interface PercentSliderProps {
  label: string;
  fraction: number;
  onChange: (fraction: number) => void;
}

function PercentSlider({ label, fraction, onChange }: PercentSliderProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <SliderRow
      label={label}
      valueLabel={`${percent}%`}
      value={percent}
      min={5}
      max={100}
      step={5}
      onChange={(value) => onChange(value / 100)}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
