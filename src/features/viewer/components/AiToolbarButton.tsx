import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useDialogs } from '../../../components/sheets/useDialogs';
import { ToolbarButton } from '../../../components/Toolbar';
import type { Document } from '../../../core/entities/Document';
import { defineMessages } from '../../../i18n/defineMessages';

const AI_FEATURES = [
  { name: 'chat', icon: MessageCircle },
  { name: 'summary', icon: ListCollapse },
  { name: 'translate', icon: Languages },
] as const;

const useMessages = defineMessages('aiMenu', {
  en: {
    ai: 'AI',
    chat: 'Chat',
    chatDescription: 'Ask questions and get answers that cite pages',
    summary: 'Summary',
    summaryDescription: 'The key points of the whole document',
    translate: 'Translate',
    translateDescription: 'Every page in another language',
  },
  es: {
    ai: 'IA',
    chat: 'Chat',
    chatDescription: 'Pregunta y recibe respuestas que citan páginas',
    summary: 'Resumen',
    summaryDescription: 'Lo esencial de todo el documento',
    translate: 'Traducir',
    translateDescription: 'Todas las páginas en otro idioma',
  },
});

export function AiToolbarButton({ document }: { document: Document }): ReactElement {
  const t = useMessages();
  const dialogs = useDialogs();
  const params = { documentId: document.id };
  const menuItems = AI_FEATURES.map(({ name, icon }) => ({
    icon,
    label: t(name),
    description: t(`${name}Description`),
    onPress: () => router.push({ pathname: `/documents/[documentId]/${name}`, params }),
  }));
  return (
    <ToolbarButton
      icon={Sparkles}
      label={t('ai')}
      onPress={() => dialogs.showMenu({ title: t('ai'), groups: [menuItems] })}
    />
  );
}
