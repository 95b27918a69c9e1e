import type { Document } from '../../core/entities/Document';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { useDocumentMessages } from './useDocumentMessages';

/** Returns "3 pages · 1.2 MB". The pages of a locked import are unknown until its first unlock. */
export function useDocumentSummary({ pageCount, sizeBytes, encrypted }: Document): string {
  const common = useCommonMessages();
  const t = useDocumentMessages();
  const size = useFormatters().formatBytes(sizeBytes);
  if (pageCount > 0) {
    return `${common('pageCount', { count: pageCount })} · ${size}`;
  }
  return encrypted ? `${t('locked')} · ${size}` : size;
}
