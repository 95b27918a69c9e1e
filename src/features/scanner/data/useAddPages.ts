import { playImpactHaptic } from '../../../components/haptics';
import { showToast } from '../../../components/Toasts';
import { usePickers } from '../../../components/usePickers';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import type { CameraSession } from '../../../core/ports/Camera';
import { useAction } from '../../../hooks/useAction';
import {
  addScanPage,
  addScanPagesFromPhotos,
  MAX_SCAN_PHOTO_PIXELS,
  type NewPageOptions,
} from '../../../use-cases/scanning/addScanPage';
import { openReview } from '../openReview';
import { useScannerMessages } from '../useScannerMessages';

interface PageSources {
  isBusy: boolean;
  takePicture: (camera: CameraSession) => void;
  importPhotos: () => void;
}

/** Adds pages to the scan from the camera or from Photos. A retake returns to the review. */
export function useAddPages(options: NewPageOptions): PageSources {
  const t = useScannerMessages();
  const pickers = usePickers();
  const isRetake = options.replacedPageId !== undefined;

  function presentPages(pages: ScanPage[]): void {
    if (pages.some((page) => page.corners === null)) {
      showToast(t('noDocumentFound'), 'info');
    }
    if (isRetake && pages.length > 0) {
      openReview(pages[0]);
    }
  }

  const capture = useAction(async (runtime, camera: CameraSession) => {
    const photo = await camera.takePhoto(MAX_SCAN_PHOTO_PIXELS);
    playImpactHaptic();
    presentPages([await addScanPage(runtime, photo, { ...options, isFromCamera: true })]);
  });

  const photoImport = useAction(async (runtime) => {
    const photos = await pickers.pickPhotos({ allowsMultiple: !isRetake });
    const { pages, errors } = await addScanPagesFromPhotos(runtime, photos, options);
    presentPages(pages);
    if (errors.length > 0) {
      throw errors[0];
    }
  });

  return {
    isBusy: capture.isPending || photoImport.isPending,
    takePicture: capture.mutate,
    importPhotos: photoImport.mutate,
  };
}
