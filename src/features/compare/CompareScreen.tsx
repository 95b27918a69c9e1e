import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { compareTool } from '../../use-cases/tools/compareTool';
import { ComparisonScreen } from './ComparisonScreen';
import { useCompareMessages } from './useCompareMessages';

export function CompareScreen(): ReactElement {
  const t = useCompareMessages();
  const source = useToolSource();
  return (
    <ToolScreen
      tool={compareTool}
      source={source}
      options={{}}
      renderResultScreen={({ details }, onReset) => (
        <ComparisonScreen comparison={details} onChangeDocuments={onReset} />
      )}
    >
      <Notice message={t('orderHint')} />
    </ToolScreen>
  );
}
