import type { ReactElement } from 'react';

import { SignaturesScreen } from '../../src/features/sign/SignaturesScreen';

export default function SignaturesRoute(): ReactElement {
  return <SignaturesScreen />;
}
