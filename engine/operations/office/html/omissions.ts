/**
 * A renderer draws an object that it cannot convert as a picture with an omission URL, which works
 * wherever a picture does: inline, anchored, in a group or on a slide master.
 */
import {
  omissionKindSchema,
  type OmissionKind,
} from '../../../../src/core/operations/convertOfficeDocument';
import { createElement, createStretchedPicture, type Style } from './elements';
import { findPictures } from './findPictures';

const URL_PREFIX = 'data:,omitted-';
export const OMISSION_BORDER = '1px dashed #6b7280';
const FRAME_STYLE: Style = {
  position: 'absolute',
  inset: '0',
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  border: OMISSION_BORDER,
  background: '#f9fafb',
  color: '#4b5563',
  font: '11px/1.2 Arial, sans-serif',
  textAlign: 'center',
  whiteSpace: 'normal',
};
const STYLES_BY_KIND: Partial<Record<OmissionKind, Style>> = {
  // The text of a diagram takes the middle of its frame.
  diagram: { alignItems: 'flex-end' },
  // The rest of the chart shows through, so the label keeps to a corner.
  chartDetail: {
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: '2px',
    background: 'none',
    fontSize: '8px',
  },
};

export function getOmissionUrl(kind: OmissionKind): string {
  return URL_PREFIX + kind;
}

/** Returns the element that becomes a frame around its positioned parent. */
export function createOmission(kind: OmissionKind): HTMLElement {
  return createStretchedPicture(getOmissionUrl(kind));
}

/** Replaces the page's omitted objects by labelled frames, and returns their kinds. */
export function frameOmissions(
  page: HTMLElement,
  labels: Record<OmissionKind, string>,
): OmissionKind[] {
  const kinds: OmissionKind[] = [];
  for (const { element, url } of findPictures(page, URL_PREFIX)) {
    const kind = omissionKindSchema.parse(url.slice(URL_PREFIX.length));
    const frame = createElement('span', { ...FRAME_STYLE, ...STYLES_BY_KIND[kind] }, [
      labels[kind],
    ]);
    if (element.matches('img')) {
      element.replaceWith(frame);
    } else if (element.matches('image')) {
      element.closest('svg')?.after(frame);
      element.remove();
    } else {
      element.style.backgroundImage = 'none';
      element.prepend(frame);
    }
    kinds.push(kind);
  }
  return kinds;
}
