import { useState, type ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { useDialogs } from '../../components/sheets/useDialogs';
import { ReplaceOriginalRow } from '../../components/tools/ReplaceOriginalRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { hiddenDataKindSchema } from '../../core/tools/hiddenData';
import { sanitizeTool, type SanitizeOptions } from '../../use-cases/tools/sanitizeTool';
import { FindingSwitches } from './components/FindingSwitches';
import { RemovedFindings } from './components/RemovedFindings';
import { useSanitizeMessages } from './useSanitizeMessages';

export function SanitizeScreen(): ReactElement {
  const t = useSanitizeMessages();
  const toolNames = useToolNames();
  const dialogs = useDialogs();
  const source = useToolSource();
  const document = source.documents.at(0);
  const [kinds, setKinds] = useState(hiddenDataKindSchema.options);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  const erasesOriginal = replacesOriginal && !document?.hasDigitalSignature;

  async function confirmErasure(options: SanitizeOptions): Promise<SanitizeOptions | undefined> {
    const isConfirmed = await dialogs.confirm({
      title: t('confirmReplace'),
      description: t('confirmReplaceDescription'),
      confirmLabel: t('replace'),
      isDestructive: true,
    });
    return isConfirmed ? options : undefined;
  }

  return (
    <ToolScreen
      tool={sanitizeTool}
      title={toolNames('sanitize')}
      source={source}
      options={{ kinds, replacesOriginal, copySuffix: t('copySuffix') }}
      confirmRun={erasesOriginal ? confirmErasure : undefined}
      renderResult={({ details }) => <RemovedFindings findings={details} />}
    >
      {document && document.sizeBytes <= MAX_JOB_INPUT_BYTES && (
        <FindingSwitches document={document} kinds={kinds} onChange={setKinds} />
      )}
      <GroupedCard>
        <ReplaceOriginalRow value={replacesOriginal} onChange={setReplacesOriginal} />
      </GroupedCard>
    </ToolScreen>
  );
}
