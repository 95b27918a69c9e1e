import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { SPACING } from '../../../theme/tokens';
import { usePageSelection } from '../data/usePageSelection';
import { useOrganizeMessages } from '../useOrganizeMessages';
import { PageGrid } from './PageGrid';
import { SelectionSummary } from './SelectionSummary';

interface PagePickerProps {
  pages: ArrangedPage[];
  onPick: (pages: ArrangedPage[]) => void;
}

export function PagePicker({ pages, onPick }: PagePickerProps): ReactElement {
  const t = useOrganizeMessages();
  const selection = usePageSelection(pages);
  const count = selection.selectedIds.size;

  return (
    <>
      <View style={styles.fullWidth}>
        <SelectionSummary pages={pages} selection={selection} hint={t('pickerHint')} />
        <PageGrid pages={pages} selection={selection} />
      </View>
      <Button
        label={count > 0 ? t('insertCount', { count }) : t('choosePages')}
        isDisabled={count === 0}
        onPress={() => onPick(pages.filter(({ id }) => selection.selectedIds.has(id)))}
      />
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { flex: 1, marginHorizontal: -SPACING.md } });
