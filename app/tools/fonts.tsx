import type { ReactElement } from 'react';

import { FontsScreen } from '../../src/features/fonts/FontsScreen';

export default function FontsRoute(): ReactElement {
  return <FontsScreen />;
}
