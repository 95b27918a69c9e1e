import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DocumentCover } from '../../../components/documents/DocumentCover';
import {
  getDocumentItemProps,
  type DocumentItemProps,
} from '../../../components/documents/DocumentRow';
import { useDocumentSummary } from '../../../components/documents/useDocumentSummary';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

const TILE_PADDING = 6;
const COVER_MARGIN = 12;

export function DocumentTile({
  width,
  ...item
}: DocumentItemProps & { width: number }): ReactElement {
  const { document, isSelected, trailing, children } = item;
  const styles = useStyles();
  const summary = useDocumentSummary(document);
  const date = useFormatters().formatDate(document.updatedAt);
  const frameSize = width - 2 * TILE_PADDING;
  const coverSize = frameSize - 2 * COVER_MARGIN;
  return (
    <View style={[styles.tile, { width }]}>
      <Touchable {...getDocumentItemProps(item)} accessibilityHint={`${summary}, ${date}`}>
        <View style={[styles.frame, { height: frameSize }, isSelected && styles.selectedFrame]}>
          <DocumentCover document={document} bounds={{ width: coverSize, height: coverSize }} />
          {isSelected !== undefined && (
            <View style={styles.mark}>
              <SelectionMark isSelected={isSelected} />
            </View>
          )}
        </View>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {document.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {date}
        </AppText>
        {children}
      </Touchable>
      <View style={[styles.menuButton, { top: frameSize + 2 }]}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { padding: TILE_PADDING, paddingBottom: 12 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedFrame: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  title: { marginTop: SPACING.sm, marginRight: SPACING.xl },
  menuButton: { position: 'absolute', right: -SPACING.xs },
}));
