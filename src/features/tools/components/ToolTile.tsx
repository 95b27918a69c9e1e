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
  /** Puts the text beside the icon. */
  isHorizontal: boolean;
}

export function ToolTile({
  entry: { id, icon, pathname },
  isHorizontal,
}: ToolTileProps): ReactElement {
  const t = useToolNames();
  return (
    <Touchable onPress={() => router.navigate(pathname)} style={styles.tile}>
      <Card style={[styles.card, isHorizontal && styles.horizontalCard]}>
        <TintedIcon icon={icon} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{t(id)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`${id}Description`)}
          </AppText>
        </View>
        <ToolLockBadge toolId={id} style={!isHorizontal && styles.cornerBadge} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 10, padding: 12 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexGrow: 1, flexShrink: 1 },
  cornerBadge: { position: 'absolute', top: 12, right: 12 },
});
