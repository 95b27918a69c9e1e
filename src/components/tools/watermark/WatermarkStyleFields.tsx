import type { ReactElement } from 'react';

import { DEFAULT_WATERMARK_COLOR } from '../../../core/operations/addWatermark';
import { watermarkLayoutSchema } from '../../../core/tools/layOutWatermark';
import { useFormatters } from '../../../i18n/useFormatters';
import { ColorSwatches, type Swatch } from '../../form/ColorSwatches';
import { PageRangeField } from '../../form/PageRangeField';
import { SelectRow } from '../../form/SelectRow';
import { SliderRow } from '../../form/SliderRow';
import { GroupedCard } from '../../GroupedCard';
import type { WatermarkForm } from './useWatermarkForm';
import { useWatermarkMessages } from './useWatermarkMessages';

const POSITIONS = watermarkLayoutSchema.shape.position.unwrap().options;

const SWATCHES: Swatch[] = [
  { name: 'gray', color: DEFAULT_WATERMARK_COLOR },
  { name: 'black', color: '#000000' },
  { name: 'red', color: '#dc2626' },
  { name: 'blue', color: '#2563eb' },
  { name: 'green', color: '#047857' },
];

/** How the mark looks, and on which pages. */
export function WatermarkStyleFields({ form }: { form: WatermarkForm }): ReactElement {
  const t = useWatermarkMessages();
  const { fields, style, pageRangeError, updateFields, updateStyle } = form;
  return (
    <>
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
          isCompact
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
      <PageRangeField
        error={pageRangeError}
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
  const { formatPercent } = useFormatters();
  return (
    <SliderRow
      isCompact
      label={label}
      valueLabel={formatPercent(fraction)}
      value={Math.round(fraction * 100)}
      min={5}
      max={100}
      step={5}
      onChange={(percent) => onChange(percent / 100)}
    />
  );
}
