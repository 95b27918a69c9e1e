import { useSettings } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { useBackupMessages } from './useBackupMessages';

/** Returns the text that gives the date of the last backup, or says that there is none. */
export function useBackupStatus(): string {
  const t = useBackupMessages();
  const { formatDate } = useFormatters();
  const { lastBackupAt } = useSettings();
  return lastBackupAt ? t('lastBackup', { date: formatDate(lastBackupAt) }) : t('noBackup');
}
