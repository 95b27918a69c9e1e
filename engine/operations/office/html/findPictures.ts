import { findElements } from './elements';

/** Returns the `img`, SVG `image` and CSS background pictures whose URL starts with `urlPrefix`. */
export function findPictures(
  page: HTMLElement,
  urlPrefix: string,
): { element: HTMLElement; url: string }[] {
  return findElements(page, `img, image, [style*="${urlPrefix}"]`).flatMap((element) => {
    const url =
      element.getAttribute('src') ??
      element.getAttribute('href') ??
      /url\("([^"]+)"\)/.exec(element.style.backgroundImage)?.[1];
    return url?.startsWith(urlPrefix) ? [{ element, url }] : [];
  });
}
