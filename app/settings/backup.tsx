export { BackupScreen as default } from '../../src/features/backup/BackupScreen';
