import Printer from 'lucide-react-native/icons/printer';
import { useWindowDimensions } from 'react-native';

import type { IconComponent } from '../../../components/Icon';
import { FULL_TOOLBAR_WIDTH } from '../../../components/Toolbar';
import type { Document } from '../../../core/entities/Document';
import { useAction } from '../../../hooks/useAction';
import { printDocument } from '../../../use-cases/sharing/printDocument';
import { useViewerMessages } from '../useViewerMessages';

interface PrintAction {
  icon: IconComponent;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  /** On a small phone, Print is in the menu instead. */
  isInToolbar: boolean;
}

export function usePrintAction(document: Document): PrintAction {
  const t = useViewerMessages();
  const { width } = useWindowDimensions();
  const print = useAction(printDocument);
  return {
    icon: Printer,
    label: t('print'),
    isDisabled: print.isPending,
    onPress: () => print.mutate(document),
    isInToolbar: width >= FULL_TOOLBAR_WIDTH,
  };
}
