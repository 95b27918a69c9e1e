import { defineMessages } from '../../i18n/defineMessages';

export const useAutoTagMessages = defineMessages('autoTag', {
  en: {
    editHint: 'Tap a tag to leave it out. Saved tags filter the Library and appear in search.',
    protectedHint: 'Tags are not protected: they show in the Library without the password.',
    saved: 'Tags saved',
    sendsPassages: 'The title, a few passages and the tags in your Library go to {{host}}.',
    suggest: 'Suggest tags',
    suggestedTags: 'Suggested tags',
  },
  es: {
    editHint:
      'Toca una etiqueta para descartarla. Las guardadas filtran la biblioteca y salen al buscar.',
    protectedHint: 'Las etiquetas no están protegidas: se ven en la biblioteca sin la contraseña.',
    saved: 'Etiquetas guardadas',
    sendsPassages:
      'El título, algunos pasajes y las etiquetas de tu biblioteca se envían a {{host}}.',
    suggest: 'Sugerir etiquetas',
    suggestedTags: 'Etiquetas sugeridas',
  },
});
