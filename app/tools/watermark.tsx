import type { ReactElement } from 'react';

import { WatermarkScreen } from '../../src/features/watermark/WatermarkScreen';

export default function WatermarkRoute(): ReactElement {
  return <WatermarkScreen />;
}
