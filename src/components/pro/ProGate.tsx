import type { ReactNode } from 'react';

import { isToolLocked, type ToolId } from '../../core/tools/tools';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { Paywall } from './Paywall';

interface ProGateProps {
  toolId: ToolId;
  /** The tool's whole screen. */
  children: ReactNode;
}

/** Shows the Paywall in place of a locked tool, and the tool itself as soon as Pro is unlocked. */
export function ProGate({ toolId, children }: ProGateProps): ReactNode {
  const entitlement = useObservable(useRuntime().storage.entitlement.value);
  return isToolLocked(toolId, entitlement) ? <Paywall requestedToolId={toolId} /> : children;
}
