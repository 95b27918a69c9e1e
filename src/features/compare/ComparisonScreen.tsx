import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { useToolNames } from '../../components/tools/useToolNames';
import {
  findNextChange,
  findPreviousChange,
  type ChangePosition,
} from '../../core/tools/changeNavigation';
import { SPACING } from '../../theme/tokens';
import type { Comparison } from '../../use-cases/tools/compareTool';
import { ComparisonTotals } from './components/ComparisonTotals';
import { PagePair } from './components/PagePair';
import { PageTable } from './components/PageTable';
import { useCompareMessages } from './useCompareMessages';

export function ComparisonScreen({ comparison }: { comparison: Comparison }): ReactElement {
  const t = useCompareMessages();
  const toolNames = useToolNames();
  const { pages } = comparison;
  const [view, setView] = useState<'sideBySide' | 'table'>('sideBySide');
  const [position, setPosition] = useState<ChangePosition>({
    pageIndex: pages.find(({ changeCount }) => changeCount > 0)?.pageIndex ?? 0,
    changeIndex: 0,
  });
  const previousPosition = findPreviousChange(pages, position);
  const nextPosition = findNextChange(pages, position);

  function showChange(targetPosition = position): void {
    setPosition(targetPosition);
    setView('sideBySide');
  }

  return (
    <Screen>
      <Header title={toolNames('compare')} />
      <View style={styles.viewPicker}>
        <SegmentedControl
          label={t('view')}
          value={view}
          options={[
            { value: 'sideBySide', label: t('sideBySide') },
            { value: 'table', label: t('table') },
          ]}
          onChange={setView}
        />
      </View>
      {view === 'table' ? (
        <PageTable
          pages={pages}
          onSelect={(pageIndex) => showChange({ pageIndex, changeIndex: 0 })}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <PagePair comparison={comparison} position={position} />
          <ComparisonTotals pages={pages} />
        </ScrollView>
      )}
      <Toolbar>
        <ToolbarButton
          icon={ChevronUp}
          label={t('previousChange')}
          isDisabled={!previousPosition}
          onPress={() => showChange(previousPosition)}
        />
        <ToolbarButton
          icon={ChevronDown}
          label={t('nextChange')}
          isDisabled={!nextPosition}
          onPress={() => showChange(nextPosition)}
        />
      </Toolbar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewPicker: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.md },
});
