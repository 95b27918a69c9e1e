import { router } from 'expo-router';

import { getToolRules } from '../../core/tools/tools';
import { useDialogs } from '../sheets/useDialogs';
import { TOOL_CATALOG, TOOL_SECTIONS, type CatalogEntry } from './toolCatalog';
import { ToolLockBadge } from './ToolLockBadge';
import { useToolMessages } from './useToolMessages';
import { useToolNames } from './useToolNames';

/** Opens a tool with its source filled in. `useToolSource` reads the parameter. */
export function openTool(pathname: CatalogEntry['pathname'], documentIds: string[]): void {
  router.push({ pathname, params: { documentIds: documentIds.join(',') } });
}

/** Returns the function that offers the tools that accept the given documents. */
export function useToolMenu(): (documentIds: string[]) => void {
  const t = useToolMessages();
  const toolNames = useToolNames();
  const dialogs = useDialogs();
  return (documentIds) =>
    dialogs.showMenu({
      title: t('useTool'),
      groups: TOOL_SECTIONS.map((section) =>
        TOOL_CATALOG[section]
          .filter(
            ({ id }) => id !== 'fonts' && getToolRules(id).maxInputCount >= documentIds.length,
          )
          .map(({ id, icon, pathname }) => ({
            icon,
            label: toolNames(id),
            trailing: <ToolLockBadge toolId={id} />,
            onPress: () => openTool(pathname, documentIds),
          })),
      ),
    });
}
