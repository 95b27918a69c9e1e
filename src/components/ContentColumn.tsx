import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN } from '../theme/tokens';

/** Fills the height of a screen with a list, which stays as narrow as a form on a tablet. */
export function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { ...CENTERED_COLUMN, flex: 1 },
});
