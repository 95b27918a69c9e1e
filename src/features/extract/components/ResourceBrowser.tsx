import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ContentColumn } from '../../../components/ContentColumn';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { openTool } from '../../../components/tools/useToolMenu';
import { useToolNames } from '../../../components/tools/useToolNames';
import type { Document } from '../../../core/entities/Document';
import type { EmbeddedResources } from '../../../core/operations/listEmbeddedResources';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';
import { NO_RESOURCES } from '../../../use-cases/tools/extractTool';
import { useExtraction } from '../data/useExtraction';
import { useResourceSelection } from '../data/useResourceSelection';
import { useExtractMessages } from '../useExtractMessages';
import { AttachmentRow } from './AttachmentRow';
import { ImageTile } from './ImageTile';
import { ResourceFilters } from './ResourceFilters';
import { ShareFooter } from './ShareFooter';

const MIN_TILE_WIDTH = 136;
const ITEM_PADDING = 6;
const LIST_PADDING = SPACING.md - ITEM_PADDING;

interface ResourceBrowserProps {
  document: Document;
  resources: EmbeddedResources;
  sourceCard: ReactElement;
}

/** Lists a document's images or attachments, and shares the selected or all of them. */
export function ResourceBrowser({
  document,
  resources,
  sourceCard,
}: ResourceBrowserProps): ReactElement {
  const t = useExtractMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const { width, fontScale } = useWindowDimensions();
  const extraction = useExtraction(document);
  const state = useResourceSelection(resources);
  const { listKey, visibleIndexes, selection, selectedCount } = state;
  const showsImages = listKey === 'imageIndexes';
  const listWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * LIST_PADDING;
  const columnCount = showsImages
    ? Math.max(1, Math.floor(listWidth / (MIN_TILE_WIDTH * fontScale)))
    : 1;

  function renderItem(index: number, columnIndex: number): ReactElement {
    const itemProps = {
      index,
      isSelected: selection[listKey].includes(index),
      onToggle: () => state.toggleItem(index),
    };
    return (
      <View key={columnIndex} style={[styles.item, { width: `${100 / columnCount}%` }]}>
        {showsImages ? (
          <ImageTile document={document} image={resources.images[index]} {...itemProps} />
        ) : (
          <AttachmentRow
            attachment={resources.attachments[index]}
            extraction={extraction}
            {...itemProps}
          />
        )}
      </View>
    );
  }

  const headerActions = (
    <>
      {selectedCount > 0 && (
        <IconButton icon={X} label={t('clearSelection')} onPress={state.clearSelection} />
      )}
      {visibleIndexes.length > 0 && (
        <IconButton
          icon={CheckCheck}
          label={common('selectAll')}
          onPress={state.selectVisibleItems}
        />
      )}
    </>
  );
  const emptyState = showsImages ? (
    <EmptyState icon={ImageOff} title={t('noImages')} message={t('noImagesMessage')}>
      <Button
        variant="outlined"
        label={toolNames('export')}
        onPress={() => openTool('/tools/export', [document.id])}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={Paperclip} title={t('noAttachments')} message={t('noAttachmentsMessage')} />
  );
  const shareTarget =
    selectedCount > 0
      ? { selection, label: t('shareSelected', { count: selectedCount }) }
      : {
          selection: { ...NO_RESOURCES, [listKey]: visibleIndexes },
          label: t(showsImages ? 'shareImages' : 'shareAttachments', {
            count: visibleIndexes.length,
          }),
        };

  return (
    <Screen>
      <Header title={toolNames('extract')} actions={headerActions} />
      <ContentColumn>
        <FlashList
          key={`${listKey}${columnCount}`}
          // Each item is a whole row: with `numColumns`, tiles of unequal height overlap the next row.
          data={chunk(visibleIndexes, columnCount)}
          renderItem={({ item }) => <View style={styles.row}>{item.map(renderItem)}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {sourceCard}
              <ResourceFilters resources={resources} state={state} />
            </View>
          }
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.list}
        />
      </ContentColumn>
      {selectedCount + visibleIndexes.length > 0 && (
        <ShareFooter extraction={extraction} {...shareTarget} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.md },
  listHeader: { gap: SPACING.md, paddingHorizontal: ITEM_PADDING, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  item: { padding: ITEM_PADDING },
});
