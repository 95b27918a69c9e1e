import { FlashList } from '@shopify/flash-list';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import { parsePageNumber } from '../../core/pages/parsePageNumber';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Touchable } from '../Touchable';
import { PageThumbnail } from './PageThumbnail';
import { useDocumentMessages } from './useDocumentMessages';

const THUMBNAIL_BOUNDS = { width: 84, height: 112 };

export interface PageNavigationProps {
  document: Document;
  pageIndex: number;
  onGoToPage: (pageIndex: number) => void;
}

/** Goes to a page by its number or its thumbnail. Fills a tall sheet. */
export function PageChooser(props: PageNavigationProps): ReactElement {
  return (
    <>
      <PageNumberField {...props} />
      <ThumbnailGrid {...props} />
    </>
  );
}

function PageNumberField({
  document: { pageCount },
  onGoToPage,
}: PageNavigationProps): ReactElement {
  const t = useDocumentMessages();
  const [text, setText] = useState('');
  const typedIndex = parsePageNumber(text, pageCount);
  const isValid = typedIndex !== undefined;

  function submitNumber(): void {
    if (isValid) {
      onGoToPage(typedIndex);
    }
  }

  return (
    <TextField
      label={t('pageField')}
      placeholder={`1–${pageCount}`}
      inputMode="numeric"
      value={text}
      error={isValid || text === '' ? undefined : t('invalidPage', { pageCount })}
      onChangeText={setText}
      onSubmitEditing={submitNumber}
      trailing={
        <Button
          isCompact
          variant="plain"
          label={t('go')}
          isDisabled={!isValid}
          onPress={submitNumber}
        />
      }
    />
  );
}

function ThumbnailGrid({ document, pageIndex, onGoToPage }: PageNavigationProps): ReactElement {
  const common = useCommonMessages();
  const styles = useStyles();
  const columnCount = useWindowClass().isTablet ? 5 : 3;

  const renderCell = (index: number, columnIndex: number): ReactElement => (
    <Touchable
      key={columnIndex}
      aria-label={common('pageNumber', { pageNumber: index + 1 })}
      onPress={() => onGoToPage(index)}
      style={[
        styles.cell,
        { width: `${100 / columnCount}%` },
        index === pageIndex && styles.currentCell,
      ]}
    >
      <PageThumbnail document={document} pageIndex={index} bounds={THUMBNAIL_BOUNDS} />
      <AppText variant="captionStrong" color={index === pageIndex ? 'accent' : 'textSecondary'}>
        {index + 1}
      </AppText>
    </Touchable>
  );
  return (
    <FlashList
      key={columnCount}
      data={chunk(range(document.pageCount), columnCount)}
      initialScrollIndex={Math.floor(pageIndex / columnCount)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <View style={styles.row}>{item.map(renderCell)}</View>}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.small,
  },
  currentCell: { backgroundColor: colors.accentTint },
}));
