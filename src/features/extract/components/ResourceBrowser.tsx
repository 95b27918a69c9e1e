import { FlashList } from '@shopify/flash-list';
import { range, xor } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useToolNames } from '../../../components/tools/useToolNames';
import type { Document } from '../../../core/entities/Document';
import { isDecoration } from '../../../core/images/isDecoration';
import type { EmbeddedResources } from '../../../core/operations/listEmbeddedResources';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { NO_RESOURCES, type ResourceSelection } from '../../../use-cases/tools/extractTool';
import { useExtraction } from '../data/useExtraction';
import { useExtractMessages } from '../useExtractMessages';
import { AttachmentRow } from './AttachmentRow';
import { ImageTile } from './ImageTile';
import { ShareFooter } from './ShareFooter';

const MIN_COLUMN_COUNT = 2;
const PREFERRED_TILE_WIDTH = 180;
const ITEM_PADDING = 6;

type ListKey = keyof ResourceSelection;

interface ResourceBrowserProps {
  document: Document;
  resources: EmbeddedResources;
  sourceCard: ReactElement;
}

/** Lists a document's images or attachments. The selection spans both lists. */
export function ResourceBrowser({
  document,
  resources: { images, attachments },
  sourceCard,
}: ResourceBrowserProps): ReactElement {
  const t = useExtractMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const windowWidth = useWindowDimensions().width;
  const extraction = useExtraction(document);
  const hasOnlyAttachments = images.length === 0 && attachments.length > 0;
  const [listKey, setListKey] = useState<ListKey>(
    hasOnlyAttachments ? 'attachmentIndexes' : 'imageIndexes',
  );
  const [hidesDecorations, setHidesDecorations] = useState(false);
  const [checkedItems, setCheckedItems] = useState(NO_RESOURCES);

  const isImageVisible = (index: number): boolean =>
    index < images.length && !(hidesDecorations && isDecoration(images[index]));
  const selection = {
    ...checkedItems,
    imageIndexes: checkedItems.imageIndexes.filter(isImageVisible),
  };
  const selectedCount = selection.imageIndexes.length + selection.attachmentIndexes.length;
  const showsImages = listKey === 'imageIndexes';
  const visibleIndexes = showsImages
    ? range(images.length).filter(isImageVisible)
    : range(attachments.length);
  const decorationCount = images.filter(isDecoration).length;
  const columnCount = showsImages
    ? Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / PREFERRED_TILE_WIDTH))
    : 1;

  function selectIndexes(indexes: number[]): void {
    setCheckedItems({ ...selection, [listKey]: indexes });
  }

  function renderItem(index: number): ReactElement {
    const selectionProps = {
      isSelected: selection[listKey].includes(index),
      onToggle: () => selectIndexes(xor(selection[listKey], [index])),
    };
    return (
      <View style={styles.item}>
        {showsImages ? (
          <ImageTile document={document} image={images[index]} index={index} {...selectionProps} />
        ) : (
          <AttachmentRow
            attachment={attachments[index]}
            index={index}
            extraction={extraction}
            {...selectionProps}
          />
        )}
      </View>
    );
  }

  const headerActions = (
    <>
      {selectedCount > 0 && (
        <IconButton
          icon={X}
          label={t('clearSelection')}
          onPress={() => setCheckedItems(NO_RESOURCES)}
        />
      )}
      <IconButton
        icon={CheckCheck}
        label={common('selectAll')}
        isDisabled={visibleIndexes.length === 0}
        onPress={() => selectIndexes(visibleIndexes)}
      />
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {sourceCard}
      <SegmentedControl<ListKey>
        label={t('kind')}
        options={[
          { value: 'imageIndexes', label: t('images', { count: images.length }) },
          { value: 'attachmentIndexes', label: t('attachments', { count: attachments.length }) },
        ]}
        value={listKey}
        onChange={setListKey}
      />
      {showsImages && decorationCount > 0 && (
        <GroupedCard>
          <SwitchRow
            label={t('hideDecorations')}
            description={t('hideDecorationsDescription', { count: decorationCount })}
            value={hidesDecorations}
            onChange={setHidesDecorations}
          />
        </GroupedCard>
      )}
    </View>
  );
  const emptyState = showsImages ? (
    <EmptyState icon={ImageOff} title={t('noImages')} message={t('noImagesMessage')} />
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
      <FlashList
        key={columnCount}
        data={visibleIndexes}
        numColumns={columnCount}
        keyExtractor={String}
        renderItem={({ item }) => renderItem(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
      {selectedCount + visibleIndexes.length > 0 && (
        <ShareFooter extraction={extraction} {...shareTarget} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md - ITEM_PADDING, paddingBottom: SPACING.md },
  listHeader: { gap: SPACING.md, paddingHorizontal: ITEM_PADDING, paddingVertical: SPACING.sm },
  item: { padding: ITEM_PADDING },
});
