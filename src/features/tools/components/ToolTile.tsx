import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { TintedIcon } from '../../../components/Icon';
import type { CatalogEntry } from '../../../components/tools/toolCatalog';
import { ToolLockBadge } from '../../../components/tools/ToolLockBadge';
import { useToolNames } from '../../../components/tools/useToolNames';
import { Touchable } from '../../../components/Touchable';

interface ToolTileProps {
  entry: CatalogEntry;
  /** A tile that has a row to itself puts its text beside its icon. */
  isWide: boolean;
}

export function ToolTile({ entry: { id, icon, pathname }, isWide }: ToolTileProps): ReactElement {
  const t = useToolNames();
  return (
    <Touchable onPress={() => router.push(pathname)} style={styles.tile}>
      <Card style={[styles.card, isWide && styles.wideCard]}>
        <TintedIcon icon={icon} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{t(id)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`${id}Description`)}
          </AppText>
        </View>
        <View style={styles.badge}>
          <ToolLockBadge toolId={id} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 10, padding: 12 },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
  badge: { position: 'absolute', top: 12, right: 12 },
});
