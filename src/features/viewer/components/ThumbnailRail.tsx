import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { PageNavigationProps } from '../../../components/documents/PageChooser';
import { PageThumbnail } from '../../../components/documents/PageThumbnail';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { Touchable } from '../../../components/Touchable';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

const HORIZONTAL_LAYOUT = {
  itemSize: { width: 50, height: 62 },
  bounds: { width: 40, height: 52 },
};
const VERTICAL_LAYOUT = {
  itemSize: { width: 112, height: 164 },
  bounds: { width: 96, height: 128 },
};

/** A row of thumbnails in the toolbar, or a column beside the page, centred on the current page. */
export function ThumbnailRail({
  document,
  pageIndex,
  onGoToPage,
  isVertical,
}: PageNavigationProps & { isVertical?: boolean }): ReactElement {
  const t = useCommonMessages();
  const styles = useStyles();
  // Deferred, so that the Viewer appears before the rail's cells render.
  const isFocused = useDeferredValue(useIsFocused(), false);
  const listRef = useRef<FlashListRef<number>>(null);
  const [viewportLength, setViewportLength] = useState(0);
  const pageIndexes = useMemo(() => range(document.pageCount), [document.pageCount]);
  const { itemSize, bounds } = isVertical ? VERTICAL_LAYOUT : HORIZONTAL_LAYOUT;
  const axis = isVertical ? 'height' : 'width';

  const centeredOffset = Math.max(0, (pageIndex + 0.5) * itemSize[axis] - viewportLength / 2);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false });
  }, [centeredOffset]);

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportLength(nativeEvent.layout[axis])}
      style={
        isVertical ? styles.column : [styles.row, { width: pageIndexes.length * itemSize.width }]
      }
    >
      {/* A covered Viewer must not render thumbnails for each revision that an editor saves. */}
      {isFocused && (
        <FlashList
          ref={listRef}
          horizontal={!isVertical}
          data={pageIndexes}
          onLoad={() =>
            listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false })
          }
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Touchable
              role="radio"
              aria-checked={item === pageIndex}
              aria-label={t('pageNumber', { pageNumber: item + 1 })}
              onPress={() => onGoToPage(item)}
              style={[styles.item, itemSize, item === pageIndex && styles.currentItem]}
            >
              <PageThumbnail document={document} pageIndex={item} bounds={bounds} />
              {isVertical && (
                <AppText
                  variant="label"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {item + 1}
                </AppText>
              )}
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    height: HORIZONTAL_LAYOUT.itemSize.height,
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: SPACING.sm,
  },
  column: { flex: 1, width: VERTICAL_LAYOUT.itemSize.width, marginLeft: SPACING.md },
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: colors.accent },
}));
