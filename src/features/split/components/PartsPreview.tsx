import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PageThumbnail } from '../../../components/documents/PageThumbnail';
import { GroupedCard } from '../../../components/GroupedCard';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useSplitMessages } from '../useSplitMessages';

const THUMBNAIL_BOUNDS = { width: 84, height: 112 };

interface PartsPreviewProps {
  document: Document;
  /** The page indexes of each new file. */
  parts: number[][];
}

/** Shows the first page of each file that Split will write. */
export function PartsPreview({ document, parts }: PartsPreviewProps): ReactElement {
  const t = useSplitMessages();
  const common = useCommonMessages();
  const count = parts.length;

  function getLabel(pageIndexes: number[]): string {
    const first = pageIndexes[0] + 1;
    return pageIndexes.length === 1
      ? common('pageNumber', { pageNumber: first })
      : t('pageRange', { first, last: first + pageIndexes.length - 1 });
  }

  return (
    <GroupedCard caption={t('fileCount', { count })} footnote={t('summary', { count })}>
      <FlatList
        horizontal
        data={parts}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
        renderItem={({ item: pageIndexes }) => (
          <View style={styles.part}>
            <PageThumbnail
              document={document}
              pageIndex={pageIndexes[0]}
              bounds={THUMBNAIL_BOUNDS}
            />
            <AppText variant="caption" color="textSecondary">
              {getLabel(pageIndexes)}
            </AppText>
          </View>
        )}
      />
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.sm },
  part: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
});
