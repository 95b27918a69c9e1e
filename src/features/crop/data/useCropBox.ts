import type { UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../../../core/entities/Document';
import { findCropError, getCropBox, toCropArea } from '../../../core/geometry/cropArea';
import type { Rect } from '../../../core/geometry/shapes';
import { readPageSizes } from '../../../core/operations/readPageSizes';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import type { CropForm } from './useCropForm';

export interface CroppedPage {
  document: Document;
  pageIndex: number;
  form: CropForm;
}

/** The form's area on one page, in that page's view space. */
interface CropBox {
  wholePage: Rect;
  /** The whole page while there is an `error`. */
  box: Rect;
  error: Error | undefined;
  /** `isBySize` defaults to the form's current mode. */
  setBox: (box: Rect, isBySize?: boolean) => void;
}

/** `cropBox` is undefined until `query` has loaded the size of the page. */
export function useCropBox({ document, pageIndex, form }: CroppedPage): {
  query: UseQueryResult;
  cropBox?: CropBox;
} {
  const query = useDocumentQuery(readPageSizes, document, {});
  const viewSize = query.data?.result.pageSizes.at(pageIndex);
  if (!viewSize) {
    return { query };
  }

  const { area } = form;
  const wholePage = { x: 0, y: 0, ...viewSize };
  const error = findCropError(area, viewSize, pageIndex);

  function setBox(box: Rect, isBySize = area.pageSize !== undefined): void {
    const newArea = toCropArea(box, wholePage);
    form.setArea(isBySize ? newArea : { ...newArea, pageSize: undefined });
  }

  const box = error ? wholePage : getCropBox(area, viewSize);
  return { query, cropBox: { wholePage, box, error, setBox } };
}
