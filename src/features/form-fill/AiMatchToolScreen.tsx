import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProGate } from '../../components/pro/ProGate';
import { ScrollScreen } from '../../components/Screen';
import { ChooseSourceScreen } from '../../components/tools/ChooseSourceScreen';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { getToolRules } from '../../core/tools/tools';
import { useFillMessages } from './useFillMessages';

/** The way to AI match from the Tools tab: it only picks the form. */
export function AiMatchToolScreen(): ReactElement {
  const t = useFillMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const document = source.documents.at(0);
  return (
    <ProGate toolId="aiMatch">
      {document ? (
        <ScrollScreen
          title={toolNames('aiMatch')}
          footer={
            <Button
              label={t('openForm')}
              onPress={() => router.navigate(`/documents/${document.id}/fill?mode=aiMatch`)}
            />
          }
        >
          <ToolSourceCard source={source} rules={getToolRules('aiMatch')} />
          <Notice message={t('aiMatchIntroduction')} />
        </ScrollScreen>
      ) : (
        <ChooseSourceScreen toolId="aiMatch" source={source} />
      )}
    </ProGate>
  );
}
