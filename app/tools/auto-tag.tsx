import type { ReactElement } from 'react';

import { ProGate } from '../../src/components/pro/ProGate';
import { AutoTagScreen } from '../../src/features/auto-tag/AutoTagScreen';

export default function AutoTagRoute(): ReactElement {
  return (
    <ProGate toolId="autoTag">
      <AutoTagScreen />
    </ProGate>
  );
}
