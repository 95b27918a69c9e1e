import { printAsync } from 'expo-print';

import type { Printer } from '../core/ports/Printer';

export const expoPrinter: Printer = {
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS reports a cancelled dialog as an error.
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelled) {
        throw error;
      }
    }
  },
};
