import type { ReactElement } from 'react';

import { BatchScreen } from '../../src/features/batch/BatchScreen';

export default function BatchRoute(): ReactElement {
  return <BatchScreen />;
}
