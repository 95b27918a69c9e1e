import { FlashList } from '@shopify/flash-list';
import { maxBy } from 'es-toolkit';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { PageNavigationProps } from '../../../components/documents/PageChooser';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Row';
import { readOutline } from '../../../core/operations/readOutline';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useViewerMessages } from '../useViewerMessages';

const MAX_INDENT_DEPTH = 5;

/** The table of contents, which opens at the entry that holds the current page. */
export function OutlineList({
  document,
  pageIndex: currentPageIndex,
  onGoToPage,
}: PageNavigationProps): ReactElement {
  const t = useViewerMessages();
  const styles = useStyles();
  const outline = useDocumentQuery(readOutline, document, {});
  const items = outline.data?.result.items ?? [];
  const currentItem = maxBy(
    items.filter(({ pageIndex }) => pageIndex !== null && pageIndex <= currentPageIndex),
    ({ pageIndex }) => pageIndex ?? 0,
  );

  function renderRow({ title, pageIndex }: (typeof items)[number]): ReactElement {
    if (pageIndex === null) {
      return <Row label={title} />;
    }
    const pageNumber = <AppText color="textSecondary">{pageIndex + 1}</AppText>;
    return <Row label={title} trailing={pageNumber} onPress={() => onGoToPage(pageIndex)} />;
  }

  return (
    <QueryView query={outline}>
      {() => (
        <FlashList
          data={items}
          initialScrollIndex={currentItem && items.indexOf(currentItem)}
          renderItem={({ item }) => (
            <View
              style={[
                { paddingLeft: Math.min(item.depth, MAX_INDENT_DEPTH) * SPACING.md },
                item === currentItem && styles.currentItem,
              ]}
            >
              {renderRow(item)}
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={ListTree}
              title={t('noContentsTitle')}
              message={t('noContentsMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = createStyles((colors) => ({
  currentItem: { borderRadius: RADIUS.card, backgroundColor: colors.accentTint },
}));
