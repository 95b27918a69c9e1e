import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { useBackupMessages } from '../../../components/backup/useBackupMessages';
import { useBackupStatus } from '../../../components/backup/useBackupStatus';
import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { defineMessages } from '../../../i18n/defineMessages';

const useMessages = defineMessages('storageSettings', {
  en: { caption: 'Storage', manage: 'Manage storage' },
  es: { caption: 'Almacenamiento', manage: 'Gestionar el espacio' },
});

export function StorageSection(): ReactElement {
  const t = useMessages();
  const backupMessages = useBackupMessages();
  const backupStatus = useBackupStatus();
  return (
    <GroupedCard caption={t('caption')} footnote={backupMessages('noCloud')}>
      <Row
        icon={Archive}
        label={backupMessages('title')}
        description={backupStatus}
        onPress={() => router.push('/settings/backup')}
      />
      <Row icon={HardDrive} label={t('manage')} onPress={() => router.push('/settings/storage')} />
    </GroupedCard>
  );
}
