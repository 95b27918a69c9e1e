import { useQuery } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { measureStorage } from '../../use-cases/storage-management/measureStorage';
import { UsageCard } from './components/UsageCard';
import { STORAGE_USAGE_QUERY_KEY, useStorageActions } from './data/useStorageActions';
import { useStorageMessages } from './useStorageMessages';

export function StorageScreen(): ReactElement {
  const t = useStorageMessages();
  const runtime = useRuntime();
  const actions = useStorageActions();
  const usageQuery = useQuery({
    queryKey: STORAGE_USAGE_QUERY_KEY,
    queryFn: () => measureStorage(runtime),
    gcTime: 0,
  });
  return (
    <ScrollScreen title={t('title')}>
      <QueryView query={usageQuery}>{(usage) => <UsageCard usage={usage} />}</QueryView>
      <GroupedCard caption={t('freeUpSpace')}>
        <Row
          icon={Eraser}
          label={t('clearCaches')}
          description={t('clearCachesDescription')}
          trailing={null}
          isDisabled={actions.isBusy}
          onPress={actions.clearCaches}
        />
        <Row
          icon={Layers}
          label={t('deleteVersions')}
          description={t('deleteVersionsDescription')}
          trailing={null}
          isDisabled={actions.isBusy || usageQuery.data?.earlierRevisions === 0}
          onPress={() => void actions.confirmRevisionDeletion()}
        />
      </GroupedCard>
      <GroupedCard footnote={t('deleteAllFootnote')}>
        <Row
          icon={Trash}
          label={t('deleteAll')}
          trailing={null}
          isDestructive
          isDisabled={actions.isBusy}
          onPress={() => void actions.confirmFullDeletion()}
        />
      </GroupedCard>
    </ScrollScreen>
  );
}
