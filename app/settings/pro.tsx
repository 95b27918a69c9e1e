import type { ReactElement } from 'react';

import { Paywall } from '../../src/components/pro/Paywall';

export default function ProRoute(): ReactElement {
  return <Paywall />;
}
