import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Notice } from '../../components/Notice';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { protectTool } from '../../use-cases/tools/protectTool';
import { ProtectionFields } from './components/ProtectionFields';
import { ProtectionPreview } from './components/ProtectionPreview';
import { useConfirmProtection } from './data/useConfirmProtection';
import { useHasEncryption } from './data/useHasEncryption';
import { EMPTY_PROTECTION_FORM, parseProtectionForm } from './protectionForm';
import { useProtectMessages } from './useProtectMessages';

export function ProtectScreen(): ReactElement {
  const t = useProtectMessages();
  const source = useToolSource();
  const confirmProtection = useConfirmProtection();
  const hasEncryption = useHasEncryption(source.documents.at(0));
  const [action, setAction] = useState<'remove' | 'change'>('remove');
  const [form, setForm] = useState(EMPTY_PROTECTION_FORM);
  const isRemoving = hasEncryption && action === 'remove';
  const protection = isRemoving ? null : parseProtectionForm(form);
  const copySuffix = t(isRemoving ? 'removeSuffix' : 'protectSuffix');

  return (
    <ToolScreen
      tool={protectTool}
      source={source}
      options={
        protection === undefined ? undefined : { protection, copySuffix, replacesOriginal: true }
      }
      confirmRun={confirmProtection}
      renderResult={({ documents }) => (
        <Notice
          tone="success"
          message={t(documents[0].encrypted ? 'protectedResult' : 'removedResult')}
        />
      )}
    >
      {hasEncryption && (
        <SegmentedControl
          label={t('action')}
          options={[
            { value: 'remove', label: t('removeProtection') },
            { value: 'change', label: t('changePassword') },
          ]}
          value={action}
          onChange={setAction}
        />
      )}
      {!isRemoving && <ProtectionFields form={form} onChange={setForm} />}
      <ProtectionPreview form={isRemoving ? undefined : form} />
    </ToolScreen>
  );
}
