import type { ReactElement, ReactNode } from 'react';

import { getToolRules, type ToolId } from '../../core/tools/tools';
import { Button } from '../Button';
import { RecentDocuments } from './RecentDocuments';
import { ToolStartScreen } from './ToolStartScreen';
import { useChooseSourceAction } from './useChooseSourceAction';
import type { ToolSource } from './useToolSource';

interface ChooseSourceScreenProps {
  toolId: ToolId;
  source: ToolSource;
  /** Further ways to choose an input. */
  children?: ReactNode;
}

/** The start of a tool that works on Library documents. */
export function ChooseSourceScreen({
  toolId,
  source,
  children,
}: ChooseSourceScreenProps): ReactElement {
  const chooseAction = useChooseSourceAction(source, getToolRules(toolId));
  return (
    <ToolStartScreen toolId={toolId} footer={<Button {...chooseAction} />}>
      {children}
      <RecentDocuments source={source} />
    </ToolStartScreen>
  );
}
