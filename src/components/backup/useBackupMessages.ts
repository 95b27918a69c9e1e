import { defineMessages } from '../../i18n/defineMessages';

export const useBackupMessages = defineMessages('backup', {
  en: {
    added_one: '{{count, number}} document restored.',
    added_other: '{{count, number}} documents restored.',
    backUp: 'Back up now',
    backingUp: 'Creating your backup…',
    confirmSaved: 'I saved it',
    contents:
      'A backup is one ZIP file with your PDFs, folders, signatures, fonts, profile and chats. It opens on any computer and has no password, so keep it somewhere private.',
    lastBackup: 'Last backup: {{date}}',
    noBackup: 'No backup yet',
    noCloud:
      'Your documents are left out of iCloud and Google backups, so they exist only on this phone until you back them up.',
    readyMessage:
      'It protects you once it is saved outside this phone, such as on a computer or a drive.',
    readyTitle: 'Your backup is ready ({{size}})',
    restore: 'Restore from a backup',
    restoreDescription: 'Adds what is missing and replaces nothing',
    restoring: 'Restoring…',
    saveAgain: 'Save a copy',
    skipped_one: '{{count, number}} was already in your Library.',
    skipped_other: '{{count, number}} were already in your Library.',
    title: 'Backup and restore',
  },
  es: {
    added_one: '{{count, number}} documento restaurado.',
    added_other: '{{count, number}} documentos restaurados.',
    backUp: 'Crear una copia',
    backingUp: 'Creando la copia…',
    confirmSaved: 'Ya la guardé',
    contents:
      'La copia es un archivo ZIP con tus PDF, carpetas, firmas, fuentes, perfil y chats. Se abre en cualquier ordenador y no tiene contraseña, así que guárdalo en un lugar privado.',
    lastBackup: 'Última copia: {{date}}',
    noBackup: 'Aún no hay copia',
    noCloud:
      'Tus documentos no entran en las copias de iCloud ni de Google: solo existen en este teléfono hasta que hagas una copia.',
    readyMessage:
      'Te protege en cuanto la guardes fuera de este teléfono, por ejemplo en un ordenador o un disco.',
    readyTitle: 'Tu copia está lista ({{size}})',
    restore: 'Restaurar una copia',
    restoreDescription: 'Añade lo que falta y no reemplaza nada',
    restoring: 'Restaurando…',
    saveAgain: 'Guardarla',
    skipped_one: '{{count, number}} ya estaba en tu biblioteca.',
    skipped_other: '{{count, number}} ya estaban en tu biblioteca.',
    title: 'Copia de seguridad',
  },
});
