import type { Printer } from '../../../src/core/ports/Printer';

export const browserPrinter: Printer = {
  async printPdf(uri) {
    const response = await fetch(uri);
    const frame = document.createElement('iframe');
    frame.title = 'Print';
    frame.hidden = true;
    frame.src = URL.createObjectURL(await response.blob());
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};
