import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isToolLocked } from '../../core/tools/tools';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { Icon } from '../Icon';
import type { CatalogEntry } from './toolCatalog';
import { useToolMessages } from './useToolMessages';

interface ToolLockBadgeProps {
  toolId: CatalogEntry['id'];
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a tool that the user can run. */
export function ToolLockBadge({ toolId, style }: ToolLockBadgeProps): ReactElement | null {
  const t = useToolMessages();
  const entitlement = useObservable(useRuntime().storage.entitlement.value);
  if (toolId === 'fonts' || !isToolLocked(toolId, entitlement)) {
    return null;
  }
  return (
    <View role="img" aria-label={t('lockedTool')} style={style}>
      <Icon icon={Lock} color="warning" size={16} />
    </View>
  );
}
