import type { ReactElement } from 'react';

import { ProGate } from '../../src/components/pro/ProGate';
import { DiagnosticsScreen } from '../../src/features/diagnostics/DiagnosticsScreen';

export default function DiagnosticsRoute(): ReactElement {
  return (
    <ProGate toolId="diagnostics">
      <DiagnosticsScreen />
    </ProGate>
  );
}
