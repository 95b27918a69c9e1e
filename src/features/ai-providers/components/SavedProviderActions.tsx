import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { AIProvider } from '../../../core/entities/AIProvider';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { deleteProvider, setProviderConsent } from '../../../use-cases/ai/providers';
import { useProviderMessages } from '../useProviderMessages';

interface SavedProviderActionsProps {
  provider: AIProvider;
  onDeleted: () => void;
}

export function SavedProviderActions({
  provider,
  onDeleted,
}: SavedProviderActionsProps): ReactElement {
  const t = useProviderMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const withdrawal = useAction((runtime) => setProviderConsent(runtime, provider.id, false));
  const deletion = useAction(async (runtime) => {
    const isConfirmed = await dialogs.confirm({
      title: t('deleteTitle', { label: provider.label }),
      description: t('deleteDescription'),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteProvider(runtime, provider.id);
      onDeleted();
    }
  });

  return (
    <GroupedCard>
      {provider.hasConsent && (
        <Row
          icon={ShieldCheck}
          label={t('withdrawConsent')}
          trailing={null}
          onPress={withdrawal.mutate}
        />
      )}
      <Row
        icon={Trash}
        label={t('deleteProvider')}
        trailing={null}
        isDestructive
        onPress={deletion.mutate}
      />
    </GroupedCard>
  );
}
