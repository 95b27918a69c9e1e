import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ContentColumn } from '../../../components/ContentColumn';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { Touchable } from '../../../components/Touchable';
import type { PageComparison } from '../../../core/operations/compareDocuments';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { useCompareMessages } from '../useCompareMessages';
import { WORD_COUNT_COLUMNS } from '../wordCountColumns';

const HEADER_TEXT_PROPS = {
  variant: 'label',
  color: 'textSecondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface PageTableProps {
  pages: PageComparison[];
  onSelect: (pageIndex: number) => void;
}

export function PageTable({ pages, onSelect }: PageTableProps): ReactElement {
  const t = useCompareMessages();
  const styles = useStyles();

  function renderPage(page: PageComparison): ReactElement {
    const { pageIndex, insertions, deletions, unchanged } = page;
    return (
      <Touchable
        aria-label={t('pageRow', { pageNumber: pageIndex + 1, insertions, deletions, unchanged })}
        onPress={() => onSelect(pageIndex)}
        style={styles.row}
      >
        <AppText variant="bodyStrong" style={styles.pageCell}>
          {pageIndex + 1}
        </AppText>
        {WORD_COUNT_COLUMNS.map(({ key, color }) => (
          <AppText
            key={key}
            color={page[key] > 0 ? color : 'textSecondary'}
            style={styles.countCell}
          >
            {page[key]}
          </AppText>
        ))}
      </Touchable>
    );
  }

  return (
    <ContentColumn>
      <View aria-hidden style={styles.row}>
        <AppText {...HEADER_TEXT_PROPS} style={styles.pageCell}>
          {t('page')}
        </AppText>
        {WORD_COUNT_COLUMNS.map(({ key }) => (
          <AppText key={key} {...HEADER_TEXT_PROPS} style={styles.countCell}>
            {t(key)}
          </AppText>
        ))}
      </View>
      <FlashList data={pages} renderItem={({ item }) => renderPage(item)} />
    </ContentColumn>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  pageCell: { flex: 2 },
  countCell: { flex: 3, textAlign: 'right' },
}));
