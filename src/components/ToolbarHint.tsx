import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** An accessory of a `Toolbar` that says what a touch on the content does. */
export function ToolbarHint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1, paddingHorizontal: SPACING.md } });
