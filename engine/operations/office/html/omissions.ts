/**
 * A renderer draws an object that it cannot convert as a picture with an omission URL, which works
 * wherever a picture does: inline, anchored, in a group or on a slide master.
 */
import {
  omissionKindSchema,
  type OmissionKind,
} from '../../../../src/core/operations/convertOfficeDocument';
import { createElement, type Style } from './elements';
import { findPictures } from './findPictures';

const URL_PREFIX = 'data:,omitted-';
const FRAME_STYLE: Style = {
  position: 'absolute',
  inset: '0',
  display: 'flex',

  justifyContent: 'center',
  border: '1px dashed #6b7280',
  background: '#f9fafb',
  color: '#4b5563',
  font: '11px/1.2 Arial, sans-serif',
  textAlign: 'center',
  whiteSpace: 'normal',
};

export function getOmissionUrl(kind: OmissionKind): string {
  return URL_PREFIX + kind;
}

/** Replaces the page's omitted objects by labelled frames, and returns their kinds. */
export function frameOmissions(
  page: HTMLElement,
  labels: Record<OmissionKind, string>,
): OmissionKind[] {
  const kinds: OmissionKind[] = [];
  for (const { element, url } of findPictures(page, URL_PREFIX)) {
    const kind = omissionKindSchema.parse(url.slice(URL_PREFIX.length));
    const frame = createElement('span', FRAME_STYLE, [labels[kind]]);
    // The text of a diagram takes the middle of its frame.
    frame.style.alignItems = kind === 'diagram' ? 'flex-end' : 'center';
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
