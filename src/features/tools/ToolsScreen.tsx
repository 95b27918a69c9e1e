import { chunk, clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Section } from '../../components/GroupedCard';
import { TabScreen } from '../../components/Screen';
import { TOOL_CATALOG, TOOL_SECTIONS } from '../../components/tools/toolCatalog';
import { SPACING } from '../../theme/tokens';
import { ToolTile } from './components/ToolTile';
import { useToolsTabMessages } from './useToolsTabMessages';

const MIN_TILE_WIDTH = 160;
const MIN_HORIZONTAL_TILE_WIDTH = 300;
const MAX_COLUMN_COUNT = 3;

export function ToolsScreen(): ReactElement {
  const t = useToolsTabMessages();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / (MIN_TILE_WIDTH * fontScale)), 1, MAX_COLUMN_COUNT);
  return (
    <TabScreen title={t('title')} isWide>
      {TOOL_SECTIONS.map((section) => (
        <Section key={section} caption={t(section)}>
          {chunk(TOOL_CATALOG[section], columnCount).map((entries) => (
            <View key={entries[0].id} style={styles.row}>
              {entries.map((entry) => (
                <ToolTile
                  key={entry.id}
                  entry={entry}
                  isHorizontal={
                    entries.length === 1 ||
                    width / entries.length >= MIN_HORIZONTAL_TILE_WIDTH * fontScale
                  }
                />
              ))}
            </View>
          ))}
        </Section>
      ))}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
