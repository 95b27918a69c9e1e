import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

const MIN_COLUMN_WIDTH = 120;
/** Leaves a part of the next column in view on a small phone. */
const MAX_SCALED_COLUMN_WIDTH = 200;

interface TableProps {
  /** The cells of each row. The first row is the header. */
  rows: ReactNode[][];
  /** Truncates the text of a cell. */
  maxLineCount?: number;
}

/** Columns share the available width, and scroll when they would be narrower than a few words. */
export function Table({ rows, maxLineCount }: TableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const minWidth = Math.min(MIN_COLUMN_WIDTH * fontScale, MAX_SCALED_COLUMN_WIDTH);
  const width = Math.max(availableWidth / rows[0].length, minWidth);
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <View role="table">
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
            >
              {cells.map((cell, columnIndex) => (
                <AppText
                  numberOfLines={maxLineCount}
                  key={columnIndex}
                  role="cell"
                  style={[styles.cell, { width }]}
                >
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.accentTint },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  cell: { paddingHorizontal: 12, marginVertical: SPACING.sm },
}));
