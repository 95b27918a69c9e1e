import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { useBackupMessages } from '../../../components/backup/useBackupMessages';
import { useBackupStatus } from '../../../components/backup/useBackupStatus';
import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useSettingsMessages } from '../useSettingsMessages';

export function StorageSection(): ReactElement {
  const t = useSettingsMessages();
  const backupMessages = useBackupMessages();
  const backupStatus = useBackupStatus();
  return (
    <GroupedCard caption={t('storage')} footnote={backupMessages('noCloud')}>
      <Row
        icon={Archive}
        label={backupMessages('title')}
        description={backupStatus}
        onPress={() => router.navigate('/settings/backup')}
      />
      <Row
        icon={HardDrive}
        label={t('manageStorage')}
        onPress={() => router.navigate('/settings/storage')}
      />
    </GroupedCard>
  );
}
