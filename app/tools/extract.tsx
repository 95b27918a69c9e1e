import type { ReactElement } from 'react';

import { ExtractScreen } from '../../src/features/extract/ExtractScreen';

export default function ExtractRoute(): ReactElement {
  return <ExtractScreen />;
}
