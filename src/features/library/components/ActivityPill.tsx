import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GlassSurface } from '../../../components/GlassSurface';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useLibraryMessages } from '../useLibraryMessages';

/** Floats over the Library while documents are being imported or indexed. */
export function ActivityPill({ isImporting }: { isImporting: boolean }): ReactElement | null {
  const t = useLibraryMessages();
  const { colors } = useTheme();
  const pendingCount = useObservable(useRuntime().indexer.pendingCount);
  if (!isImporting && pendingCount === 0) {
    return null;
  }
  return (
    <GlassSurface role="status" style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="caption" style={styles.label}>
        {isImporting ? t('importing') : t('indexing', { count: pendingCount })}
      </AppText>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: SPACING.md,
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
