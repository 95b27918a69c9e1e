import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** A pill of system glass, or of the card colour where the system has none. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { themeName } = useTheme();
  if (isGlassEffectAPIAvailable()) {
    return <GlassView {...viewProps} colorScheme={themeName} style={[styles.pill, style]} />;
  }
  return <View {...viewProps} style={[styles.pill, styles.opaque, style]} />;
}

const useStyles = createStyles((colors) => ({
  pill: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  opaque: {
    backgroundColor: colors.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
}));
