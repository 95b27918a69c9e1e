import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import type { Document } from '../../core/entities/Document';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PageThumbnail } from '../documents/PageThumbnail';
import { GroupedCard } from '../GroupedCard';

const THUMBNAIL_BOUNDS = { width: 84, height: 112 };

interface OutputFilesPreviewProps {
  document: Document;
  /** The page indexes of each output file. */
  parts: number[][];
  caption: string;
  footnote?: string;
}

/** Shows the first page of each file that a tool will write. */
export function OutputFilesPreview({
  document,
  parts,
  ...sectionProps
}: OutputFilesPreviewProps): ReactElement {
  const { formatPages } = useFormatters();
  return (
    <GroupedCard {...sectionProps}>
      <FlatList
        horizontal
        data={parts}
        initialNumToRender={4}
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
              {formatPages(pageIndexes)}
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
