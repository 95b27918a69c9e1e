import { router } from 'expo-router';

import type { ScanPage } from '../../core/entities/ScanDraft';

export function openReview(page: ScanPage): void {
  router.navigate({ pathname: '/scan/review', params: { pageId: page.id } });
}
