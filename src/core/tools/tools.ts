import type { Entitlement } from '../entities/Entitlement';

export interface ToolRules {
  isPro: boolean;
  /** How many Library documents the tool takes. Other inputs are part of its options. */
  minInputCount: number;
  maxInputCount: number;
  /** A tool that writes no PDF is exempt from MAX_JOB_INPUT_BYTES. */
  isReadOnly?: boolean;
}

const NO_INPUT = { minInputCount: 0, maxInputCount: 0 };
const ONE_INPUT = { minInputCount: 1, maxInputCount: 1 };

const RULES_BY_TOOL_ID = {
  annotate: { isPro: false, ...ONE_INPUT },
  sign: { isPro: false, ...ONE_INPUT },
  fill: { isPro: false, ...ONE_INPUT },
  organize: { isPro: false, ...ONE_INPUT },
  imageToPdf: { isPro: false, ...NO_INPUT },
  officeToPdf: { isPro: false, ...NO_INPUT },
  export: { isPro: false, ...ONE_INPUT, isReadOnly: true },
  ocr: { isPro: false, ...ONE_INPUT },
  merge: { isPro: false, minInputCount: 2, maxInputCount: 500 },
  split: { isPro: false, ...ONE_INPUT },
  compress: { isPro: false, ...ONE_INPUT },
  extract: { isPro: false, ...ONE_INPUT, isReadOnly: true },
  compare: { isPro: true, minInputCount: 2, maxInputCount: 2, isReadOnly: true },
  autoTag: { isPro: true, ...ONE_INPUT, isReadOnly: true },
  aiMatch: { isPro: true, ...ONE_INPUT },
  watermark: { isPro: true, ...ONE_INPUT },
  crop: { isPro: true, ...ONE_INPUT },
  protect: { isPro: true, ...ONE_INPUT },
  sanitize: { isPro: true, ...ONE_INPUT },
  diagnostics: { isPro: true, minInputCount: 0, maxInputCount: 1, isReadOnly: true },
  batch: { isPro: true, minInputCount: 2, maxInputCount: 50 },
} satisfies Record<string, ToolRules>;

export type ToolId = keyof typeof RULES_BY_TOOL_ID;

export function getToolRules(toolId: ToolId): ToolRules {
  return RULES_BY_TOOL_ID[toolId];
}

export function isToolLocked(toolId: ToolId, entitlement: Entitlement | null): boolean {
  return getToolRules(toolId).isPro && !entitlement?.proUnlocked;
}
