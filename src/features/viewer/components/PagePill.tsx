import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GlassSurface } from '../../../components/GlassSurface';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { Touchable } from '../../../components/Touchable';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useViewerMessages } from '../useViewerMessages';
import type { PageNavigationProps } from './PageNavigationProps';

/** Shows "3 / 12" and opens Go to page. */
export function PagePill({
  document: { pageCount },
  pageIndex,
  onGoToPage,
}: PageNavigationProps): ReactElement {
  const t = useViewerMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();

  function findError(text: string): string | undefined {
    const pageNumber = Number(text);
    const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
    return isValid ? undefined : t('invalidPage', { pageCount });
  }

  async function promptPageNumber(): Promise<void> {
    const text = await dialogs.promptText({
      title: common('goToPage'),
      label: t('pageField'),
      placeholder: `1–${pageCount}`,
      submitLabel: t('go'),
      inputMode: 'numeric',
      findError,
    });
    if (text !== undefined) {
      onGoToPage(Number(text) - 1);
    }
  }

  return (
    <Touchable
      aria-label={common('pagePosition', { pageNumber: pageIndex + 1, pageCount })}
      accessibilityHint={common('goToPage')}
      onPress={() => void promptPageNumber()}
      style={styles.target}
    >
      <GlassSurface style={styles.pill}>
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >{`${pageIndex + 1} / ${pageCount}`}</AppText>
      </GlassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', padding: SPACING.sm },
  pill: { minHeight: 32, paddingHorizontal: SPACING.md },
});
