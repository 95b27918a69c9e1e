import { AppError } from '../../core/AppError';
import { isToolLocked, type ToolId } from '../../core/tools/tools';
import type { Runtime } from '../Runtime';

export function assertToolUnlocked({ storage }: Pick<Runtime, 'storage'>, toolId: ToolId): void {
  if (isToolLocked(toolId, storage.entitlement.getValue())) {
    throw new AppError('proRequired', `toolId ${toolId} requires Pro`);
  }
}
