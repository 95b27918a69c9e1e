import { router } from 'expo-router';

/** Returns to the previous screen, or to the Library when a deep link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Without `pageIndex`, the Viewer resumes at the last page that was read. */
export function openDocument(documentId: string, pageIndex?: number): void {
  const page = pageIndex === undefined ? {} : { page: pageIndex + 1 };
  router.push({ pathname: '/documents/[documentId]', params: { documentId, ...page } });
}
