import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PageThumbnail } from '../../../components/documents/PageThumbnail';
import { Touchable } from '../../../components/Touchable';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { PageNavigationProps } from './PageNavigationProps';

const THUMBNAIL_BOUNDS = { width: 40, height: 52 };
const ITEM_SIZE = { width: 50, height: 62 };

export function ThumbnailRail({
  document,
  pageIndex,
  onGoToPage,
}: PageNavigationProps): ReactElement {
  const t = useCommonMessages();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<number>>(null);
  const pageIndexes = useMemo(() => range(document.pageCount), [document.pageCount]);

  const centeredOffset = Math.max(0, (pageIndex + 0.5) * ITEM_SIZE.width - width / 2);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false });
  }, [centeredOffset]);

  return (
    <View style={[styles.rail, { width: pageIndexes.length * ITEM_SIZE.width }]}>
      <FlashList
        ref={listRef}
        horizontal
        data={pageIndexes}
        onLoad={() => listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false })}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item === pageIndex}
            aria-label={t('pageNumber', { pageNumber: item + 1 })}
            onPress={() => onGoToPage(item)}
            style={[styles.item, item === pageIndex && styles.currentItem]}
          >
            <PageThumbnail document={document} pageIndex={item} bounds={THUMBNAIL_BOUNDS} />
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { height: ITEM_SIZE.height, maxWidth: '100%', alignSelf: 'center', marginTop: SPACING.sm },
  item: {
    ...ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: colors.accent },
}));
