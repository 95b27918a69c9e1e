import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useBackupMessages } from '../../components/backup/useBackupMessages';
import { useBackupStatus } from '../../components/backup/useBackupStatus';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { GroupedCard } from '../../components/GroupedCard';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ProgressScreen } from '../../components/tools/ProgressScreen';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import type { RestoreResult } from '../../use-cases/backup/restoreBackup';
import { useBackupTasks } from './data/useBackupTasks';

export function BackupScreen(): ReactElement {
  const t = useBackupMessages();
  const getErrorMessage = useErrorMessage();
  const { formatBytes } = useFormatters();
  const status = useBackupStatus();
  const { backup, restore, startBackup, startRestore, shareFile, confirmSaved } = useBackupTasks();

  const runningTask = [backup, restore].find((task) => task.isPending);
  if (runningTask) {
    const label = t(backup.isPending ? 'backingUp' : 'restoring');
    return (
      <ProgressScreen
        title={t('title')}
        icon={Archive}
        label={label}
        fraction={runningTask.progress}
        onCancel={runningTask.cancel}
      />
    );
  }

  const file = backup.data;
  if (file) {
    const footer = (
      <ButtonRow>
        <Button variant="outlined" label={t('saveAgain')} onPress={() => shareFile(file)} />
        <Button label={t('confirmSaved')} onPress={() => confirmSaved(file)} />
      </ButtonRow>
    );
    return (
      <ScrollScreen title={t('title')} footer={footer}>
        <Headline
          icon={Archive}
          title={t('readyTitle', { size: formatBytes(file.sizeBytes) })}
          message={t('readyMessage')}
        />
        <Notice message={t('contents')} />
      </ScrollScreen>
    );
  }

  const error = backup.error ?? restore.error;
  const backupButton = <Button icon={Archive} label={t('backUp')} onPress={startBackup} />;
  return (
    <ScrollScreen title={t('title')} footer={backupButton}>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {restore.data && <RestoreNotice {...restore.data} />}
      <Headline icon={CloudOff} title={status} message={t('noCloud')} />
      <GroupedCard footnote={t('contents')}>
        <Row
          icon={ArchiveRestore}
          label={t('restore')}
          description={t('restoreDescription')}
          onPress={startRestore}
        />
      </GroupedCard>
    </ScrollScreen>
  );
}

function RestoreNotice({ addedDocumentCount, skippedDocumentCount }: RestoreResult): ReactElement {
  const t = useBackupMessages();
  const sentences = [t('added', { count: addedDocumentCount })];
  if (skippedDocumentCount > 0) {
    sentences.push(t('skipped', { count: skippedDocumentCount }));
  }
  return <Notice tone="success" message={sentences.join(' ')} />;
}
