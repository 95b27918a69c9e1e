import type { ReactElement } from 'react';

import { CompressScreen } from '../../src/features/compress/CompressScreen';

export default function CompressRoute(): ReactElement {
  return <CompressScreen />;
}
