import { union } from 'es-toolkit';
import FilePlus from 'lucide-react-native/icons/file-plus';

import type { ToolRules } from '../../core/tools/tools';
import { usePickDocuments } from '../documents/usePickDocuments';
import type { IconComponent } from '../Icon';
import { useToolMessages } from './useToolMessages';
import type { ToolSource } from './useToolSource';

interface ChooseSourceAction {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** Returns the props of a control that adds to a tool's documents, or replaces its only one. */
export function useChooseSourceAction(
  { documents, setDocumentIds }: ToolSource,
  rules: ToolRules,
): ChooseSourceAction {
  const t = useToolMessages();
  const pickDocuments = usePickDocuments();
  const allowsMultiple = rules.maxInputCount > 1;

  async function chooseDocuments(): Promise<void> {
    const pickedIds = await pickDocuments({ allowsMultiple });
    const keptIds = allowsMultiple ? documents.map(({ id }) => id) : [];
    if (pickedIds.length > 0) {
      setDocumentIds(union(keptIds, pickedIds));
    }
  }

  return {
    icon: FilePlus,
    label: t(allowsMultiple ? 'addDocuments' : 'chooseDocument'),
    onPress: () => void chooseDocuments(),
  };
}
