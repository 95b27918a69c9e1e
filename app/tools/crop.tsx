import type { ReactElement } from 'react';

import { CropScreen } from '../../src/features/crop/CropScreen';

export default function CropRoute(): ReactElement {
  return <CropScreen />;
}
