import type { ReactElement } from 'react';

import { SanitizeScreen } from '../../src/features/sanitize/SanitizeScreen';

export default function SanitizeRoute(): ReactElement {
  return <SanitizeScreen />;
}
