import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { Touchable } from '../../../components/Touchable';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import type { PageSelection } from '../data/usePageSelection';
import { useOrganizeMessages } from '../useOrganizeMessages';

interface SelectionSummaryProps {
  pages: ArrangedPage[];
  selection: PageSelection;
  /** Shown while nothing is selected. */
  hint: string;
}

export function SelectionSummary({ pages, selection, hint }: SelectionSummaryProps): ReactElement {
  const t = useOrganizeMessages();
  const common = useCommonMessages();
  const count = selection.selectedIds.size;

  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {count > 0 ? t('selectedCount', { count, pageCount: pages.length }) : hint}
      </AppText>
      <Touchable
        onPress={() => selection.selectPages(count > 0 ? [] : pages)}
        style={styles.button}
      >
        <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {count > 0 ? t('deselect') : common('selectAll')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  status: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
