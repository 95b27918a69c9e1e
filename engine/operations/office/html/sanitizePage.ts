import DOMPurify from 'dompurify';

import { findElements } from './elements';

const LINK_PATTERN = /^(https?:|mailto:|tel:|#)/i;
// DOMPurify tests every attribute against this, so it also admits values without a scheme.
const ATTRIBUTE_VALUE_PATTERN =
  /^(?:(?:https?|mailto|tel|blob):|[^a-z]|[a-z+.-]+(?:[^a-z+.:-]|$))/i;

/** Removes whatever could run or load while the page is printed: iOS prints with scripts enabled. */
export function sanitizePage(page: HTMLElement): void {
  DOMPurify.sanitize(page, {
    IN_PLACE: true,
    ALLOWED_URI_REGEXP: ATTRIBUTE_VALUE_PATTERN,
    ALLOW_DATA_ATTR: false,
    FORBID_TAGS: ['style', 'form', 'audio', 'video'],
  });
  for (const link of findElements(page, 'a[href]')) {
    // A relative link would resolve to a path inside the app's bundle.
    if (!LINK_PATTERN.test(link.getAttribute('href') ?? '')) {
      link.removeAttribute('href');
    }
  }
}
