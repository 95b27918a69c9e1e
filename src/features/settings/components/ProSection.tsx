import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { useProMessages } from '../../../components/pro/useProMessages';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/Toasts';
import { useAction } from '../../../hooks/useAction';
import { useIsPro } from '../../../hooks/useIsPro';
import { restorePro } from '../../../use-cases/entitlement';

export function ProSection(): ReactElement {
  const t = useProMessages();
  const isPro = useIsPro();
  const restore = useAction(async (runtime) => {
    const status = await restorePro(runtime);
    showToast(t(status), status === 'owned' ? 'success' : 'info');
  });
  return (
    <GroupedCard caption={t('caption')}>
      <Row
        icon={Crown}
        label={t('productName')}
        value={t(isPro ? 'unlocked' : 'locked')}
        onPress={() => router.navigate('/settings/pro')}
      />
      <Row
        icon={RefreshCw}
        label={t('restore')}
        trailing={null}
        isDisabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </GroupedCard>
  );
}
