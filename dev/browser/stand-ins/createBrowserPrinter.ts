import type { Printer } from '../../../src/core/ports/Printer';
import { getServerPorts } from '../../ports';
import type { BrowserFileStore } from './createBrowserFileStore';

export function createBrowserPrinter(fileStore: BrowserFileStore): Printer {
  return {
    async printPdf(uri) {
      const response = await fetch(uri);
      const frame = document.createElement('iframe');
      frame.title = 'Print';
      frame.hidden = true;
      frame.src = URL.createObjectURL(await response.blob());
      frame.addEventListener('load', () => frame.contentWindow?.print());
      document.body.append(frame);
    },

    // A page cannot print to a file, so dev/startPrintServer.ts does it.
    async printHtmlToPdf(job) {
      const serverUrl = `http://127.0.0.1:${getServerPorts(Number(location.port)).printer}`;
      const response = await fetch(serverUrl, { method: 'POST', body: JSON.stringify(job) });
      if (!response.ok) {
        throw new Error(`print server status ${response.status}: ${await response.text()}`);
      }
      const uri = `${fileStore.cacheDirectoryUri}Print/${crypto.randomUUID()}.pdf`;
      await fileStore.writeBlob(uri, await response.blob());
      return uri;
    },
  };
}
