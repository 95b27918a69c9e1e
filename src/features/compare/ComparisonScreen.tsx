import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { useToolNames } from '../../components/tools/useToolNames';
import {
  findNextChange,
  findPreviousChange,
  type ChangePosition,
} from '../../core/tools/changeNavigation';
import { CENTERED_COLUMN, SPACING } from '../../theme/tokens';
import type { Comparison } from '../../use-cases/tools/compareTool';
import { PageTable } from './components/PageTable';
import { SideBySideView } from './components/SideBySideView';
import { useCompareMessages } from './useCompareMessages';

interface ComparisonScreenProps {
  comparison: Comparison;
  onChangeDocuments: () => void;
}

export function ComparisonScreen({
  comparison,
  onChangeDocuments,
}: ComparisonScreenProps): ReactElement {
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
      <Header
        title={toolNames('compare')}
        actions={
          <IconButton
            icon={ArrowLeftRight}
            label={t('changeDocuments')}
            onPress={onChangeDocuments}
          />
        }
      />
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
        <SideBySideView comparison={comparison} position={position} />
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
  viewPicker: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
