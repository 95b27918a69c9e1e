import { findPictures } from './findPictures';
import { readDataUrl } from './readDataUrl';
import type { SubstituteFace } from './substituteFonts';

/** The HTML of consecutive pages of one size, with their pictures as `data:` URLs. */
export class PrintJob {
  readonly widthPt: number;
  readonly heightPt: number;
  readonly faces = new Set<SubstituteFace>();
  pageCount = 0;
  pagesHtml = '';
  picturesCss = '';
  private readonly dataUrlsByBlobUrl = new Map<string, string>();
  private readonly classNamesByKey = new Map<string, string>();

  constructor(widthPt: number, heightPt: number) {
    this.widthPt = widthPt;
    this.heightPt = heightPt;
  }

  async addPage(page: HTMLElement): Promise<void> {
    const inlineDataUrls = new Map<string, string>();
    for (const { element, url: blobUrl } of findPictures(page, 'blob:')) {
      const isRepeated = this.dataUrlsByBlobUrl.has(blobUrl);
      const dataUrl = this.dataUrlsByBlobUrl.get(blobUrl) ?? (await readDataUrl(blobUrl));
      this.dataUrlsByBlobUrl.set(blobUrl, dataUrl);
      if (isRepeated && !element.matches('image')) {
        this.movePictureToClass(element, blobUrl, dataUrl);
      } else {
        inlineDataUrls.set(blobUrl, dataUrl);
      }
    }

    let html = page.outerHTML;
    for (const [blobUrl, dataUrl] of inlineDataUrls) {
      html = html.replaceAll(blobUrl, dataUrl);
    }
    this.pagesHtml += html;
    this.pageCount += 1;
  }

  /** A logo or background that is on every page is written once, as a CSS rule. */
  private movePictureToClass(element: HTMLElement, blobUrl: string, dataUrl: string): void {
    const property = element.matches('img') ? 'content' : 'background-image';
    const key = `${property} ${blobUrl}`;
    let className = this.classNamesByKey.get(key);
    if (!className) {
      className = `picture-${this.classNamesByKey.size}`;
      this.classNamesByKey.set(key, className);
      this.picturesCss += `.${className}{${property}:url(${dataUrl})}`;
    }
    element.classList.add(className);
    element.removeAttribute('src');
    element.style.removeProperty(property);
  }
}
