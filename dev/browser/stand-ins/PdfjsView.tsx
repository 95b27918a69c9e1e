import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { PdfViewHandle, PdfViewProps } from '../../../src/core/ports/PdfView';

declare global {
  interface Window {
    /** Defined in the viewer's frame by scripts/pdfViewer.ts. */
    showPdf(getProps: () => PdfViewProps): PdfViewHandle;
  }
}

const FRAME_HTML = `<!doctype html>
<html lang="en">
<link rel="stylesheet" href="/pdfjs/pdf_viewer.css">
<style>
  :root { color-scheme: normal; --page-border: none; --page-margin: 0 auto 10px; }
  #container { position: absolute; inset: 0; overflow: auto; scrollbar-width: none; }
</style>
<div id="container"><div class="pdfViewer"></div></div>
<script type="module" src="/pdfViewer.js"></script>`;

/** Shows a PDF with pdf.js, a renderer that is independent of the engine. */
export function PdfjsView({ ref, ...props }: PdfViewProps): ReactElement {
  const viewerRef = useRef<PdfViewHandle>(undefined);
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  useImperativeHandle(ref, () => ({
    goToPage: (pageIndex) => viewerRef.current?.goToPage(pageIndex),
  }));
  return (
    // oxlint-disable-next-line react/iframe-missing-sandbox -- `showPdf` needs same-origin access
    <iframe
      title="PDF"
      srcDoc={FRAME_HTML}
      onLoad={({ currentTarget }) => {
        viewerRef.current = currentTarget.contentWindow?.showPdf(() => propsRef.current);
      }}
      style={{ flex: 1, border: 0 }}
    />
  );
}
