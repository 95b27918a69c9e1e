import { asyncNoop, noop } from 'es-toolkit';

import type { ScanShortcut } from '../../../src/core/ports/ScanShortcut';

/** A browser tab has no icon menu. */
export const absentScanShortcut: ScanShortcut = { setTitle: asyncNoop, subscribe: () => noop };
