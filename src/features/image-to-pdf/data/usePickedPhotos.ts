import { noop, without } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { usePickers } from '../../../components/usePickers';
import { moveItem } from '../../../core/pages/moveItem';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';

export interface PickedPhotos {
  photos: LocalFile[];
  isPicking: boolean;
  addPhotos: () => void;
  movePhoto: (fromIndex: number, toIndex: number) => void;
  removePhoto: (photo: LocalFile) => void;
}

/** An ordered list of photos. The picker's copies are deleted when the screen closes. */
export function usePickedPhotos(sharedPhotos: LocalFile[]): PickedPhotos {
  const { fileStore } = useRuntime().services;
  const pickers = usePickers();
  // A link could name a web address, which showing the photo would request.
  const [photos, setPhotos] = useState(() =>
    sharedPhotos.filter(({ uri }) => uri.startsWith(fileStore.cacheDirectoryUri)),
  );
  const copiesRef = useRef<LocalFile[]>([]);

  useEffect(() => {
    const copies = copiesRef.current;
    return () => {
      for (const { uri } of copies) {
        fileStore.deleteEntry(uri).catch(noop);
      }
    };
  }, [fileStore]);

  const picking = useAction(async () => {
    const pickedPhotos = await pickers.pickPhotos({ allowsMultiple: true });
    copiesRef.current.push(...pickedPhotos);
    setPhotos((current) => [...current, ...pickedPhotos]);
  });

  return {
    photos,
    isPicking: picking.isPending,
    addPhotos: picking.mutate,
    movePhoto: (fromIndex, toIndex) =>
      setPhotos((current) => moveItem(current, fromIndex, toIndex)),
    removePhoto: (photo) => setPhotos((current) => without(current, photo)),
  };
}
