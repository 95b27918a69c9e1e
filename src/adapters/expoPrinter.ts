import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import type { Printer } from '../core/ports/Printer';

// Android's WebView otherwise scales text with the system's font size.
const TEXT_ZOOM_PERCENT = 100;

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const expoPrinter: Printer = {
  async printPdf(uri) {
    try {
      await printAsync({ uri });
      // Android resolves at once and reads the file while its dialog, another activity, is open.
      if (Platform.OS === 'android') {
        await waitUntilActive();
      }
    } catch (error) {
      // iOS reports a cancelled dialog as an error.
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelled) {
        throw error;
      }
    }
  },

  async printHtmlToPdf({ html, widthPt, heightPt, marginPt }) {
    // Android takes margins only from `@page`. iOS takes `margins`, and may add `@page` to them.
    const pageRule = `<style>@page{margin:${marginPt}pt}</style>`;
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'android' ? html.replace('</head>', `${pageRule}</head>`) : html,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      textZoom: TEXT_ZOOM_PERCENT,
    });
    return uri;
  },
};
