import type { Document } from '../../core/entities/Document';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { useDocumentMessages } from './useDocumentMessages';

const NO_BREAK_SPACE = '\u00a0';

/**
 * Returns "3 pages · 1.2 MB", followed by `extraFacts`. A line breaks only between facts. The pages
 * of a locked import are unknown until its first unlock.
 */
export function useDocumentSummary(
  { pageCount, sizeBytes, encrypted }: Document,
  extraFacts: string[] = [],
): string {
  const common = useCommonMessages();
  const t = useDocumentMessages();
  const facts = [useFormatters().formatBytes(sizeBytes), ...extraFacts];
  if (pageCount > 0) {
    facts.unshift(common('pageCount', { count: pageCount }));
  } else if (encrypted) {
    facts.unshift(t('locked'));
  }
  return facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
