import { unzip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GroupedCard } from '../../../components/GroupedCard';
import type { TableExcerpt } from '../../../core/operations/previewExport';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';
import { useExportMessages } from '../useExportMessages';

const CELL_PADDING = 12;
const CHARACTER_WIDTH = 8.5;
const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 18;

export function TablePreview({ table }: { table: TableExcerpt }): ReactElement {
  const t = useExportMessages();
  const styles = useStyles();
  const { formatPages } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const columnWidths = unzip(table.rows).map((cells) => {
    const length = Math.max(MIN_COLUMN_LENGTH, ...cells.map((cell) => cell.length));
    return Math.min(length, MAX_COLUMN_LENGTH) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
  });
  const facts = [
    formatPages([table.pageIndex]),
    t('rowCount', { count: table.rowCount }),
    t('columnCount', { count: table.columnCount }),
  ];
  return (
    <GroupedCard>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View role="table" style={styles.fill}>
          {table.rows.map((cells, rowIndex) => (
            <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.headerRow : styles.row}>
              {cells.map((cell, columnIndex) => (
                <AppText
                  key={columnIndex}
                  role="cell"
                  variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                  numberOfLines={1}
                  style={[styles.cell, { width: columnWidths[columnIndex] }]}
                >
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <AppText variant="caption" color="textSecondary" style={styles.cell}>
        {facts.join(' · ')}
      </AppText>
    </GroupedCard>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: colors.accentTint },
  row: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm },
}));
