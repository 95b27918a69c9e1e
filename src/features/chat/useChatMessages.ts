import { defineMessages } from '../../i18n/defineMessages';

export const useChatMessages = defineMessages('chat', {
  en: {
    askAbout: 'Ask about this document',
    clearChat: 'Clear chat',
    clearDescription: 'Its questions and answers are deleted from this phone.',
    clearTitle: 'Clear this chat?',
    cutOff: 'The model’s answer was cut off.',
    introduction: 'Answers come from the document’s text and cite its pages. AI can be wrong.',
    languageSample: 'Language sample from page {{pageNumber}}',
    placeholder: 'Ask a question',
    send: 'Send',
    sentDescription: 'Your question and these passages went to {{host}}.',
    sentDescriptionWithHistory:
      'Your question, the {{count}} messages before it and these passages went to {{host}}.',
    stop: 'Stop',
    suggestActions: 'What do I need to do?',
    suggestFigures: 'Key dates and amounts?',
    suggestTopic: 'What is this about?',
    title: 'Chat',
    unanswered: 'This question has no answer yet.',
    waiting: 'Waiting for {{label}}…',
    whatWasSent: 'What was sent',
  },
  es: {
    askAbout: 'Pregunta sobre el documento',
    clearChat: 'Borrar el chat',
    clearDescription: 'Sus preguntas y respuestas se eliminan de este teléfono.',
    clearTitle: '¿Borrar este chat?',
    cutOff: 'La respuesta del modelo se ha cortado.',
    introduction:
      'Las respuestas salen del texto del documento y citan sus páginas. La IA puede equivocarse.',
    languageSample: 'Muestra del idioma, de la página {{pageNumber}}',
    placeholder: 'Haz una pregunta',
    send: 'Enviar',
    sentDescription: 'Tu pregunta y estos pasajes se enviaron a {{host}}.',
    sentDescriptionWithHistory:
      'Tu pregunta, los {{count}} mensajes anteriores y estos pasajes se enviaron a {{host}}.',
    stop: 'Detener',
    suggestActions: '¿Qué tengo que hacer?',
    suggestFigures: '¿Fechas e importes clave?',
    suggestTopic: '¿De qué trata?',
    title: 'Chat',
    unanswered: 'Esta pregunta aún no tiene respuesta.',
    waiting: 'Esperando a {{label}}…',
    whatWasSent: 'Qué se envió',
  },
});
