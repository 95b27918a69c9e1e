import type { ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { Notice } from '../../components/Notice';
import { OcrLanguageRow } from '../../components/scanning/OcrLanguageRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { ocrTool, type OcrDetails } from '../../use-cases/tools/ocrTool';
import { useOcrMessages } from './useOcrMessages';

export function OcrScreen(): ReactElement {
  const t = useOcrMessages();
  const source = useToolSource();
  return (
    <ToolScreen
      tool={ocrTool}
      source={source}
      options={{}}
      renderResult={({ details }) => <OcrOutcome {...details} />}
    >
      <GroupedCard footnote={t('note')}>
        <OcrLanguageRow />
      </GroupedCard>
    </ToolScreen>
  );
}

function OcrOutcome({ pageCount, addedWordCount }: OcrDetails): ReactElement {
  const t = useOcrMessages();
  if (addedWordCount > 0) {
    return <Notice tone="success" message={t('added', { count: addedWordCount })} />;
  }
  return <Notice message={t(pageCount === 0 ? 'alreadySearchable' : 'nothingFound')} />;
}
