import { useState, type ReactElement } from 'react';

import { useDialogs } from '../../components/sheets/useDialogs';
import { ReplaceOriginalCard } from '../../components/tools/ReplaceOriginalCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { hiddenDataKindSchema } from '../../core/tools/hiddenData';
import { sanitizeTool, type SanitizeOptions } from '../../use-cases/tools/sanitizeTool';
import { FindingSwitches } from './components/FindingSwitches';
import { RemovedFindings } from './components/RemovedFindings';
import { useSanitizeMessages } from './useSanitizeMessages';

export function SanitizeScreen(): ReactElement {
  const t = useSanitizeMessages();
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
      source={source}
      options={{ kinds, replacesOriginal, copySuffix: t('copySuffix') }}
      confirmRun={erasesOriginal ? confirmErasure : undefined}
      renderResult={({ details }) => <RemovedFindings findings={details} />}
    >
      {document && <FindingSwitches document={document} kinds={kinds} onChange={setKinds} />}
      <ReplaceOriginalCard value={replacesOriginal} onChange={setReplacesOriginal} />
    </ToolScreen>
  );
}
