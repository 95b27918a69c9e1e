import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PageThumbnail } from '../documents/PageThumbnail';
import { GlassSurface } from '../GlassSurface';
import { MAX_BAR_FONT_SCALE } from '../Header';
import { PageStepper } from '../PageStepper';
import { useOpenSheet } from '../sheets/SheetProvider';
import { Touchable } from '../Touchable';
import type { CanvasEditor } from './useCanvasEditor';

const THUMBNAIL_BOUNDS = { width: 88, height: 116 };

/** Turns the page, or opens a grid of all pages. */
export function PageNavigator({ editor }: { editor: CanvasEditor }): ReactElement {
  const common = useCommonMessages();
  const openSheet = useOpenSheet();
  const { pageIndex, pageCount, goToPage } = editor;

  async function choosePage(): Promise<void> {
    const chosenIndex = await openSheet<number>({
      title: common('goToPage'),
      isTall: true,
      render: (close) => <PageGrid editor={editor} onSelect={close} />,
    });
    goToPage(chosenIndex ?? pageIndex);
  }

  return (
    <GlassSurface style={styles.pill}>
      <PageStepper pageIndex={pageIndex} pageCount={pageCount} onChange={goToPage}>
        <Touchable
          aria-label={common('pagePosition', { pageNumber: pageIndex + 1, pageCount })}
          accessibilityHint={common('goToPage')}
          onPress={() => void choosePage()}
          style={styles.position}
        >
          <AppText variant="captionStrong" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${pageIndex + 1} / ${pageCount}`}
          </AppText>
        </Touchable>
      </PageStepper>
    </GlassSurface>
  );
}

interface PageGridProps {
  editor: CanvasEditor;
  onSelect: (pageIndex: number) => void;
}

function PageGrid({ editor, onSelect }: PageGridProps): ReactElement {
  const common = useCommonMessages();
  return (
    <FlashList
      data={range(editor.pageCount)}
      numColumns={3}
      initialScrollIndex={editor.pageIndex}
      renderItem={({ item: pageIndex }) => (
        <Touchable
          aria-label={common('pageNumber', { pageNumber: pageIndex + 1 })}
          onPress={() => onSelect(pageIndex)}
          style={styles.cell}
        >
          <PageThumbnail
            document={editor.document}
            pageIndex={pageIndex}
            bounds={THUMBNAIL_BOUNDS}
          />
          <AppText
            variant="captionStrong"
            color={pageIndex === editor.pageIndex ? 'accent' : 'textSecondary'}
          >
            {pageIndex + 1}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', marginVertical: SPACING.xs },
  position: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cell: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
