import type { ComponentType, Ref } from 'react';

export interface PdfViewHandle {
  /** Has no effect while the document loads. */
  goToPage(pageIndex: number): void;
}

/** `uri`, `password` and `initialPageIndex` must stay constant: remount with a `key` instead. */
export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  uri: string;
  password: string | undefined;
  initialPageIndex: number;
  onError: () => void;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
  /** Reports external links. The view follows links inside the document itself. */
  onLinkPress: (url: string) => void;
}

export type PdfView = ComponentType<PdfViewProps>;
