import { findElements } from '../../html/elements';
import { formatOrdinal } from '../formatOrdinal';
import type { Section } from '../readSections';
import type { Page } from './Page';

function getPageLabel({ pageNumber, section }: Page): string {
  return formatOrdinal(pageNumber, section.pageNumberFormat);
}

/** Fills page numbers and counts, and the page references of a table of contents. */
export function fillPageFields(pages: Page[]): void {
  const labelsByBookmark = new Map<string | undefined, string>();
  const pageCountsBySection = new Map<Section, number>();
  for (const page of pages) {
    pageCountsBySection.set(page.section, (pageCountsBySection.get(page.section) ?? 0) + 1);
    for (const bookmark of findElements(page.element, 'span[id]')) {
      labelsByBookmark.set(bookmark.id, getPageLabel(page));
    }
  }
  for (const page of pages) {
    for (const field of findElements(page.element, '[data-field]')) {
      const valuesByFieldName: Partial<Record<string, string | number>> = {
        PAGE: getPageLabel(page),
        NUMPAGES: pages.length,
        SECTIONPAGES: pageCountsBySection.get(page.section),
        PAGEREF: labelsByBookmark.get(field.dataset.bookmark),
      };
      field.textContent = String(valuesByFieldName[field.dataset.field ?? ''] ?? field.textContent);
    }
  }
}
