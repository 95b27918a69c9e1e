import type { ErrorCode } from '../core/errorCodes';

export const spanishErrorMessages: Record<ErrorCode, string> = {
  // General
  cancelled: 'Cancelado.',
  invalidOptions: 'Algunas opciones no son válidas. Revísalas y vuelve a intentarlo.',
  unexpected: 'No ha funcionado. Tus documentos no han cambiado. Vuelve a intentarlo.',

  // AI
  consentRequired: 'El envío se ha detenido porque este proveedor ya no tiene tu permiso.',
  contextOverflow:
    'Es demasiado texto para el modelo. Acorta tu pregunta o usa un modelo con más contexto.',
  noConnection: 'Sin conexión',
  noReadableText: 'No hay texto legible; ejecuta antes el OCR',
  providerDataPolicy:
    'Error {{status}}: este modelo solo lo ofrecen servicios que pueden entrenar con tu texto. Elige otro o activa «Permitir entrenar con mi texto» en este proveedor.',
  providerIncompatible:
    'El servidor ha respondido, pero no como un proveedor de IA. Revisa la URL base.',
  providerMissing: 'Conecta un proveedor de IA',
  providerRedirected:
    'El servidor remite a otra dirección, y no se ha enviado nada allí. Revisa la URL base.',
  providerRefused: 'El proveedor ha respondido con el error {{status}}. {{reason}}',
  providerTimeout: 'El proveedor no ha respondido en {{seconds}} s.',
  replyBlocked:
    'El modelo se ha negado a responder, o el filtro del proveedor ha bloqueado su respuesta.',
  replyCutOff: 'La respuesta del modelo se ha cortado. Vuelve a intentarlo o usa otro modelo.',
  replyEmpty: 'El modelo ha enviado una respuesta vacía. Vuelve a intentarlo o usa otro modelo.',
  replyInterrupted: 'El proveedor ha fallado a mitad de la respuesta.',
  replyNotJson: 'El modelo no ha respondido con el formato esperado. No se ha cambiado nada.',
  replyTooLong: 'El modelo repite el texto en vez de acortarlo. Usa otro modelo.',
  serverUnreachable: 'No se puede acceder al servidor {{baseUrl}}',

  // Files and storage
  diskFull: 'No queda espacio en el teléfono. Libera espacio y vuelve a intentarlo.',
  documentNotFound: 'Este documento ya no está en tu biblioteca.',
  emptyFile: '«{{fileName}}» está vacío. Descárgalo o guárdalo de nuevo.',
  fileTooLarge: '«{{fileName}}» supera el límite de {{limit}} MB.',
  fileUnreadable: 'No se ha podido leer «{{fileName}}». Puede que se haya movido o eliminado.',
  filesDenied: 'Ownleaf necesita acceder a los archivos que elijas. Permítelo en Ajustes.',
  invalidFont: '«{{fileName}}» no es una fuente válida. Elige un archivo .ttf u .otf sin daños.',
  newerFormatVersion:
    'Tu biblioteca se guardó con una versión más reciente de Ownleaf. Actualiza la app para abrirla. No se ha cambiado nada.',
  revisionConflict: 'El documento ha cambiado mientras tanto. Vuelve a intentarlo.',

  // Backup
  damagedBackup:
    'Esta copia de seguridad está dañada o incompleta y no se ha restaurado nada. Vuelve a copiarla al teléfono o elige otra.',
  newerBackupVersion:
    'Esta copia de seguridad es de una versión más reciente de Ownleaf. Actualiza la app para restaurarla.',
  notBackup:
    '«{{fileName}}» no es una copia de seguridad de Ownleaf. Elige el archivo ZIP tal como lo creó Ownleaf.',

  // Engine
  engineCrashed: 'La tarea se ha interrumpido, quizá por falta de memoria. Vuelve a intentarlo.',
  engineOutdated:
    'Las herramientas de PDF necesitan un componente del sistema más reciente. Actualiza «WebView del sistema Android» en Google Play, o actualiza iOS, y vuelve a abrir Ownleaf.',
  engineStartFailed:
    'Las herramientas de PDF no se han iniciado porque el componente web del teléfono (WebView) no responde. Vuelve a intentarlo o reinicia el teléfono.',
  engineWithoutWebAssembly:
    'Las herramientas de PDF no funcionan en el modo de aislamiento. Excluye Ownleaf en Ajustes › Privacidad y seguridad › Modo de aislamiento › Configurar navegación web, y vuelve a abrirla.',
  outOfMemory: 'El teléfono se ha quedado sin memoria. Cierra otras apps o usa un archivo menor.',

  // PDF
  damagedAttachment: 'Este adjunto está dañado y no se puede leer.',
  damagedImage: 'Esta imagen está dañada y no se puede leer.',
  damagedPage: 'La página {{pageNumber}} está dañada y no se puede mostrar.',
  damagedPdf: '«{{fileName}}» está demasiado dañado para abrirlo.',
  embeddedImageTooLarge: 'Esta imagen supera el límite de {{limit}} megapíxeles.',
  notPdf: '«{{fileName}}» no es un PDF.',
  pageOutOfRange: 'No hay página {{pageNumber}}. La última es la {{pageCount}}.',
  streamTooLarge: 'Una parte de este archivo supera el límite de {{limit}} MB al descomprimirse.',
  tooManyOutputPages: 'El resultado superaría el límite de {{limit, number}} páginas.',
  tooManyPages: '«{{fileName}}» supera el límite de {{limit, number}} páginas.',
  truncatedPdf: '«{{fileName}}» está incompleto: le falta el final. Descárgalo de nuevo.',

  // Images
  captureFailed: 'La cámara no pudo hacer la foto. Inténtalo de nuevo.',
  imageTooLarge: '«{{fileName}}» tiene más de {{limit}} megapíxeles.',
  ocrFailed:
    'No se pudo reconocer el texto de la página {{pageNumber}}. El PDF se puede seguir usando.',
  photosDenied: 'Ownleaf necesita acceder a las fotos que elijas. Permítelo en Ajustes.',
  unreadableImage: '«{{fileName}}» está dañado o no es una imagen JPEG, PNG, HEIC o WebP.',
  // Office
  damagedOfficeFile: '«{{fileName}}» está dañado o incompleto. Vuelve a descargarlo o guardarlo.',
  emptyOfficeFile:
    '«{{fileName}}» no tiene nada que imprimir: sus hojas o diapositivas están vacías u ocultas.',
  encryptedOfficeFile:
    '«{{fileName}}» está protegido con contraseña. Ábrelo en Word, Excel o PowerPoint, quita la contraseña en Archivo › Información › Proteger y guarda una copia.',
  notOfficeFile: '«{{fileName}}» no es un archivo de Word, Excel ni PowerPoint.',
  officeContentTooLarge: '«{{fileName}}» supera el límite de {{limit}} MB al descomprimirse.',
  unsupportedOfficeFormat:
    '«{{fileName}}» tiene el formato {{format}}, que Ownleaf no puede convertir. Ábrelo en la app con la que se creó, elige Guardar como y selecciona {{supportedFormat}}.',

  // Protection
  ownerPasswordRequired:
    'El autor de «{{fileName}}» solo lo permite con la contraseña de propietario.',
  passwordLockout: 'Demasiados intentos. Espera {{seconds}} s.',
  passwordRequired: '«{{fileName}}» necesita su contraseña.',
  unsupportedEncryption:
    '«{{fileName}}» está protegido con un certificado o un servicio de derechos que Ownleaf no puede abrir.',
  wrongPassword: 'Contraseña incorrecta. Vuelve a intentarlo.',

  // Purchase
  storeFailed: 'La tienda no ha podido completarlo. Revisa tu cuenta y vuelve a intentarlo.',
  storeUnreachable: 'No se puede conectar con la tienda. Revisa tu conexión y vuelve a intentarlo.',

  // Tools
  cropAreaTooSmall: 'Con estos márgenes no queda nada de la página {{pageNumber}}. Redúcelos.',
  invalidPageRange: '«{{range}}» no es un intervalo de páginas. Escríbelo así: 1-3, 7.',
  jobInputTooLarge: 'Esta herramienta admite hasta {{limit}} MB cada vez.',
  jobInterrupted: 'La app se cerró antes de terminar. No se ha cambiado nada.',
  noTableFound: 'No se encontró ninguna tabla. Exporta cada línea como una fila.',
  noTextToExport: 'Estas páginas no tienen texto. Reconócelo primero o expórtalas como imágenes.',
  proRequired: 'Esta herramienta forma parte de Ownleaf Pro.',
  tooFewInputs: 'Elige al menos {{limit}} documentos.',
  tooManyInputs: 'Elige como máximo {{limit}} documentos.',
};
