import { FlashList } from '@shopify/flash-list';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Row';
import type { Document } from '../../../core/entities/Document';
import { readOutline } from '../../../core/operations/readOutline';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import { SPACING } from '../../../theme/tokens';
import { useViewerMessages } from '../useViewerMessages';

const MAX_INDENT_DEPTH = 5;

interface OutlineListProps {
  document: Document;
  onSelect: (pageIndex: number) => void;
}

export function OutlineList({ document, onSelect }: OutlineListProps): ReactElement {
  const t = useViewerMessages();
  const outline = useDocumentQuery(readOutline, document, {});
  return (
    <QueryView query={outline}>
      {({ result }) => (
        <FlashList
          data={result.items}
          renderItem={({ item: { title, depth, pageIndex } }) => (
            <View style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md }}>
              {pageIndex === null ? (
                <Row label={title} />
              ) : (
                <Row
                  label={title}
                  value={String(pageIndex + 1)}
                  trailing={null}
                  onPress={() => onSelect(pageIndex)}
                />
              )}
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
