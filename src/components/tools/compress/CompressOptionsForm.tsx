import type { ReactElement } from 'react';

import {
  IMAGE_QUALITIES,
  MAX_IMAGE_SIZES_PX,
  type ImageQuality,
} from '../../../core/images/compressionLevels';
import { SliderRow } from '../../form/SliderRow';
import { GroupedCard } from '../../GroupedCard';
import { useCompressMessages } from './useCompressMessages';

interface CompressOptionsFormProps {
  imageQuality: ImageQuality;
  onChange: (imageQuality: ImageQuality) => void;
}

export function CompressOptionsForm({
  imageQuality,
  onChange,
}: CompressOptionsFormProps): ReactElement {
  const t = useCompressMessages();
  const maxSizePx = MAX_IMAGE_SIZES_PX[imageQuality];
  return (
    <GroupedCard footnote={t(`level${imageQuality}Description`, { maxSizePx })}>
      <SliderRow
        label={t('level')}
        valueLabel={t(`level${imageQuality}`)}
        value={IMAGE_QUALITIES.indexOf(imageQuality)}
        min={0}
        max={IMAGE_QUALITIES.length - 1}
        step={1}
        onChange={(levelIndex) => onChange(IMAGE_QUALITIES[Math.round(levelIndex)])}
      />
    </GroupedCard>
  );
}
