import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SelectionMark } from '../SelectionMark';
import { Touchable, type TouchableProps } from '../Touchable';
import { DocumentCover } from './DocumentCover';
import { useDocumentSummary } from './useDocumentSummary';

const COVER_BOUNDS = { width: 44, height: 56 };

export interface DocumentItemProps {
  document: Document;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the item a checkbox. */
  isSelected?: boolean;
  /** Buttons at the right. */
  trailing?: ReactNode;
  /** Further lines below the summary. */
  children?: ReactNode;
}

/** Returns the `Touchable` props that a document has as a row and as a grid tile. */
export function getDocumentItemProps({
  document,
  onPress,
  onLongPress,
  isSelected,
}: DocumentItemProps): TouchableProps {
  const role = isSelected === undefined ? 'button' : 'checkbox';
  return {
    role,
    'aria-checked': isSelected,
    'aria-label': document.title,
    onPress,
    onLongPress,
  };
}

export function DocumentRow(props: DocumentItemProps & { hidesDate?: boolean }): ReactElement {
  const { document, onPress, isSelected, trailing, children } = props;
  const date = useFormatters().formatDate(document.updatedAt);
  const summary = useDocumentSummary(document, props.hidesDate ? [] : [date]);
  const content = (
    <>
      <DocumentCover document={document} bounds={COVER_BOUNDS} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {document.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {children}
      </View>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...getDocumentItemProps(props)}
          accessibilityHint={summary}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.sm },
  labels: { flex: 1, gap: 2 },
});
