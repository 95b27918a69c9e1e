/** Reads the image's header. The browser decodes the pixels only to draw them. Main thread only. */
export function loadImageElement(url: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.addEventListener('load', () => resolve(image));
    image.addEventListener('error', () => reject(new Error(`cannot load image ${url}`)));
    image.src = url;
  });
}
