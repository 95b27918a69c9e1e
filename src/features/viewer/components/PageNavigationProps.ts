import type { Document } from '../../../core/entities/Document';

export interface PageNavigationProps {
  document: Document;
  pageIndex: number;
  onGoToPage: (pageIndex: number) => void;
}
