import { defineMessages } from '../../i18n/defineMessages';

export const useImageToPdfMessages = defineMessages('imageToPdf', {
  en: {
    addPhotos: 'Add photos',
    choosePhotos: 'Choose photos',
    privacyNote: 'Location and camera details are left out of the PDF.',
    removePhoto: 'Remove this photo',
    titlePrefix: 'Photos',
  },
  es: {
    addPhotos: 'Añadir fotos',
    choosePhotos: 'Elegir fotos',
    privacyNote: 'La ubicación y los datos de la cámara no se incluyen en el PDF.',
    removePhoto: 'Quitar esta foto',
    titlePrefix: 'Fotos',
  },
});
