import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { useFormatters } from '../../../i18n/useFormatters';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { StorageUsage } from '../../../use-cases/storage-management/measureStorage';
import { useStorageMessages } from '../useStorageMessages';

const CATEGORIES = [
  { key: 'documents', color: 'accent' },
  { key: 'earlierRevisions', color: 'warning' },
  { key: 'caches', color: 'success' },
  { key: 'otherData', color: 'textSecondary' },
] as const;

/** The total, a stacked bar and its legend. */
export function UsageCard({ usage }: { usage: StorageUsage }): ReactElement {
  const t = useStorageMessages();
  const { formatBytes } = useFormatters();
  const { colors } = useTheme();
  return (
    <Card>
      <View accessible>
        <AppText variant="title">{formatBytes(sumBy(CATEGORIES, ({ key }) => usage[key]))}</AppText>
        <AppText color="textSecondary">{t('used')}</AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {CATEGORIES.filter(({ key }) => usage[key] > 0).map(({ key, color }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: usage[key], backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      {CATEGORIES.map(({ key, color }) => (
        <View key={key} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <View style={styles.legendTexts}>
            <AppText>{t(key)}</AppText>
            <AppText color="textSecondary">{formatBytes(usage[key])}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.full },
  segment: { minWidth: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.full },
  legendTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
