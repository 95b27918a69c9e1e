import ArrowLeftFromLine from 'lucide-react-native/icons/arrow-left-from-line';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { AppText } from '../AppText';
import { MAX_BAR_FONT_SCALE } from '../Header';
import { IconButton } from '../IconButton';
import { usePageMessages } from './usePageMessages';

interface PageOrderBarProps {
  pageIndex: number;
  pageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The selected page's position, and the buttons that do what dragging it does. */
export function PageOrderBar({ pageIndex, pageCount, onMove }: PageOrderBarProps): ReactElement {
  const t = usePageMessages();
  const common = useCommonMessages();
  return (
    <View style={styles.bar}>
      <IconButton
        variant="plain"
        icon={ArrowLeftFromLine}
        label={t('moveEarlier')}
        isDisabled={pageIndex === 0}
        onPress={() => onMove(pageIndex, pageIndex - 1)}
      />
      <AppText
        aria-live="polite"
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {common('pagePosition', { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <IconButton
        variant="plain"
        icon={ArrowRightFromLine}
        label={t('moveLater')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onMove(pageIndex, pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
