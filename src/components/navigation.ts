import { router } from 'expo-router';

type EditorName = 'annotate' | 'sign' | 'fill' | 'organize';

/** Returns to the previous screen, or to the Library when a deep link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/**
 * Without `pageIndex`, the Viewer resumes at the last page that was read. With `query`, it offers
 * to step through the pages that match.
 */
export function openDocument(documentId: string, pageIndex?: number, query?: string): void {
  const page = pageIndex === undefined ? undefined : pageIndex + 1;
  router.navigate({ pathname: '/documents/[documentId]', params: { documentId, page, query } });
}

export function openEditor(editorName: EditorName, documentId: string, pageIndex: number): void {
  // Unlike `push`, `navigate` opens one editor after a double tap. A second one would outlive
  // the first one's save with the state of the old revision.
  router.navigate({
    pathname: `/documents/[documentId]/${editorName}`,
    params: { documentId, page: pageIndex + 1 },
  });
}
