import { defineMessages } from '../../i18n/defineMessages';

export const useStorageMessages = defineMessages('storage', {
  en: {
    allDeleted: 'All data deleted',
    caches: 'Caches',
    cachesCleared: 'Caches cleared',
    clearCaches: 'Clear caches',
    clearCachesDescription: 'Thumbnails and copies made for sharing',
    deleteAll: 'Delete all data',
    deleteAllConfirm: 'Delete everything',
    deleteAllFootnote: 'Your Pro purchase and backups saved elsewhere are kept.',
    deleteAllTitle: 'Delete everything in Ownleaf?',
    deleteAllWarning:
      'Every document, signature, font and chat is erased from this phone, with your profile, AI keys and settings. There is no cloud copy, and this cannot be undone.',
    deleteVersions: 'Delete earlier versions',
    deleteVersionsDescription: 'Kept so that you can revert your edits',
    deleteVersionsTitle: 'Delete earlier versions?',
    deleteVersionsWarning:
      'Every document stays as it is now, but you can no longer go back to its original or to the version before your last save.',
    documents: 'Documents',
    earlierRevisions: 'Earlier versions',
    freeUpSpace: 'Free up space',
    otherData: 'Search index and other data',
    title: 'Storage',
    used: 'used on this phone',
    versionsDeleted: 'Earlier versions deleted',
  },
  es: {
    allDeleted: 'Se han eliminado todos los datos',
    caches: 'Caché',
    cachesCleared: 'Caché vaciada',
    clearCaches: 'Vaciar la caché',
    clearCachesDescription: 'Miniaturas y copias creadas para compartir',
    deleteAll: 'Eliminar todos los datos',
    deleteAllConfirm: 'Eliminarlo todo',
    deleteAllFootnote: 'Se conservan tu compra de Pro y las copias guardadas en otro lugar.',
    deleteAllTitle: '¿Eliminar todo lo que hay en Ownleaf?',
    deleteAllWarning:
      'Se borrarán de este teléfono todos los documentos, firmas, fuentes y chats, junto con tu perfil, tus claves de IA y tus ajustes. No hay copia en la nube y no se puede deshacer.',
    deleteVersions: 'Eliminar versiones anteriores',
    deleteVersionsDescription: 'Se guardan para que puedas revertir tus cambios',
    deleteVersionsTitle: '¿Eliminar las versiones anteriores?',
    deleteVersionsWarning:
      'Cada documento se queda como está, pero ya no podrás volver a su original ni a la versión anterior al último guardado.',
    documents: 'Documentos',
    earlierRevisions: 'Versiones anteriores',
    freeUpSpace: 'Liberar espacio',
    otherData: 'Índice y otros datos',
    title: 'Almacenamiento',
    used: 'en uso en este teléfono',
    versionsDeleted: 'Versiones anteriores eliminadas',
  },
});
