import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { MAX_BAR_FONT_SCALE } from '../Header';
import { useOpenSheet } from '../sheets/SheetProvider';
import { Touchable } from '../Touchable';
import { PageChooser, type PageNavigationProps } from './PageChooser';

/** Shows "3 / 12" and opens Go to page. */
export function PagePositionButton(props: PageNavigationProps): ReactElement {
  const { document, pageIndex, onGoToPage } = props;
  const { pageCount } = document;
  const t = useCommonMessages();
  const openSheet = useOpenSheet();

  async function choosePage(): Promise<void> {
    const chosenIndex = await openSheet<number>({
      title: t('goToPage'),
      isTall: true,
      render: (close) => <PageChooser {...props} onGoToPage={close} />,
    });
    if (chosenIndex !== undefined) {
      onGoToPage(chosenIndex);
    }
  }

  return (
    <Touchable
      aria-label={t('pagePosition', { pageNumber: pageIndex + 1, pageCount })}
      accessibilityHint={t('goToPage')}
      onPress={() => void choosePage()}
      style={styles.button}
    >
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {`${pageIndex + 1} / ${pageCount}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { fontVariant: ['tabular-nums'] },
});
