/** expo-image-manipulator on a 4000x3000 picture. A source that ends in ".txt" fails to load. */
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const unreleasedObjects = new Set();

export function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

export const ImageManipulator = {
  manipulate(source) {
    let size = { width: 4000, height: 3000 };
    const context = createSharedObject({
      resize(nextSize) {
        size = nextSize;
        return context;
      },
      async renderAsync() {
        if (String(source).endsWith('.txt')) {
          throw new Error(`Could not load the image: ${source}`);
        }
        const saveAsync = async ({ format }) => ({
          ...size,
          uri: `file:///cache/scaled.${format}`,
        });
        return createSharedObject({ ...size, saveAsync });
      },
    });
    return context;
  },
};
