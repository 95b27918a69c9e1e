import { defineMessages } from '../../i18n/defineMessages';

export const useEditorMessages = defineMessages('editor', {
  en: {
    discardDescription: 'Your changes have not been saved.',
    discardTitle: 'Discard changes?',
    draftRestored: 'Your unsaved changes were restored',
    keepEditing: 'Keep editing',
    saved: 'Saved',
  },
  es: {
    discardDescription: 'Tus cambios no se han guardado.',
    discardTitle: '¿Descartar los cambios?',
    draftRestored: 'Se han recuperado tus cambios sin guardar',
    keepEditing: 'Seguir editando',
    saved: 'Guardado',
  },
});
