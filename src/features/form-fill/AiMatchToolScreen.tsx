import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProGate } from '../../components/pro/ProGate';
import { ScrollScreen } from '../../components/Screen';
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
  const openButton = (
    <Button
      label={t('openForm')}
      isDisabled={!document}
      onPress={() => router.push(`/documents/${document?.id}/fill?mode=aiMatch`)}
    />
  );
  return (
    <ProGate toolId="aiMatch">
      <ScrollScreen title={toolNames('aiMatch')} footer={openButton}>
        <ToolSourceCard source={source} rules={getToolRules('aiMatch')} />
        <Notice message={t('aiMatchIntroduction')} />
      </ScrollScreen>
    </ProGate>
  );
}
