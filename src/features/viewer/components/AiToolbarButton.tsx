import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useDialogs } from '../../../components/sheets/useDialogs';
import { ToolbarButton } from '../../../components/Toolbar';
import type { Document } from '../../../core/entities/Document';
import { useViewerMessages } from '../useViewerMessages';

const AI_FEATURES = [
  { name: 'chat', icon: MessageCircle },
  { name: 'summary', icon: ListCollapse },
  { name: 'translate', icon: Languages },
] as const;

export function AiToolbarButton({ document }: { document: Document }): ReactElement {
  const t = useViewerMessages();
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
