import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PageThumbnail } from '../../../components/documents/PageThumbnail';
import { Section } from '../../../components/GroupedCard';
import type { Document } from '../../../core/entities/Document';
import type { ImageExportOptions } from '../../../core/operations/exportPageImages';
import { SPACING } from '../../../theme/tokens';
import { useExportMessages } from '../useExportMessages';

const THUMBNAIL_SIZE = { width: 96, height: 124 };

interface ImagesPreviewProps {
  document: Document;
  options: ImageExportOptions;
}

export function ImagesPreview({ document, options }: ImagesPreviewProps): ReactElement {
  const t = useExportMessages();
  const pageIndexes = options.pageIndexes ?? range(document.pageCount);
  return (
    <Section caption={t('imageCount', { count: pageIndexes.length })}>
      <FlatList
        horizontal
        data={pageIndexes}
        keyExtractor={String}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.pages}
        renderItem={({ item: pageIndex }) => (
          <View style={styles.page}>
            <PageThumbnail document={document} pageIndex={pageIndex} bounds={THUMBNAIL_SIZE} />
            <AppText variant="caption" color="textSecondary">
              {t('page', { pageNumber: pageIndex + 1 })}
            </AppText>
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  pages: { gap: SPACING.sm, padding: SPACING.xs },
  page: { alignItems: 'center', gap: SPACING.xs },
});
