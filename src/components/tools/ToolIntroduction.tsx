import type { ReactNode } from 'react';

import type { ToolId } from '../../core/tools/tools';
import { EmptyState } from '../EmptyState';
import { TOOL_CATALOG } from './toolCatalog';
import { useToolMessages } from './useToolMessages';
import { useToolNames } from './useToolNames';

interface ToolIntroductionProps {
  toolId: ToolId;
  /** Replaces the general hint. */
  message?: string;
}

/** Fills a tool's screen until it has a source. */
export function ToolIntroduction({ toolId, message }: ToolIntroductionProps): ReactNode {
  const t = useToolMessages();
  const toolNames = useToolNames();
  const entry = Object.values(TOOL_CATALOG)
    .flat()
    .find(({ id }) => id === toolId);
  return (
    entry && (
      <EmptyState
        icon={entry.icon}
        title={toolNames(`${entry.id}Description`)}
        message={message ?? t('introduction')}
      />
    )
  );
}
