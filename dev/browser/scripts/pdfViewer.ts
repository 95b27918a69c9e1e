import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';

GlobalWorkerOptions.workerPort = new Worker('/pdfjs/pdf.worker.min.mjs', { type: 'module' });

window.showPdf = (getProps) => {
  const container = document.querySelector<HTMLDivElement>('#container');
  if (!container) {
    throw new Error('the frame has no #container element');
  }
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  // Like the native view on Android: fields are read-only and text cannot be selected.
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    annotationMode: AnnotationMode.ENABLE,
    textLayerMode: 0,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);

  eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'page-width';
    viewer.currentPageNumber = getProps().initialPageIndex + 1;
    eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) => {
      getProps().onPageChange(pageNumber - 1);
    });
  });
  // A screen behind another one has no size, so a document that loads there is fitted later.
  new ResizeObserver(() => {
    if (container.clientWidth > 0 && viewer.pagesCount > 0) {
      viewer.currentScaleValue = 'page-width';
    }
  }).observe(container);

  container.addEventListener('click', (event) => {
    const link = event.target instanceof Element ? event.target.closest('a') : null;
    if (!link) {
      getProps().onTap();
    } else if (!link.closest('[data-internal-link]')) {
      event.preventDefault();
      getProps().onLinkPress(link.href);
    }
  });

  async function loadDocument(): Promise<void> {
    const { uri, password } = getProps();
    const response = await parent.fetch(uri);
    const pdf = await getDocument({
      data: new Uint8Array(await response.arrayBuffer()),
      password,
      cMapUrl: '/pdfjs/cmaps/',
      standardFontDataUrl: '/pdfjs/standard_fonts/',
      wasmUrl: '/pdfjs/wasm/',
    }).promise;
    viewer.setDocument(pdf);
    linkService.setDocument(pdf);
  }
  loadDocument().catch(() => getProps().onError());

  return {
    goToPage(pageIndex) {
      viewer.currentPageNumber = pageIndex + 1;
    },
  };
};
