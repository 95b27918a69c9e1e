import type { UseMutationResult } from '@tanstack/react-query';

import type { FontAsset } from '../../core/entities/FontAsset';
import { useAction } from '../../hooks/useAction';
import { importFont } from '../../use-cases/fonts';
import { usePickers } from '../usePickers';

/** Imports the fonts that the user picks. A rejected file does not stop the others. */
export function useImportFonts(): UseMutationResult<FontAsset[], Error, void> {
  const pickers = usePickers();
  return useAction(async (runtime) => {
    // File providers disagree on the types of fonts, and a filter would grey out valid files.
    const files = await pickers.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: true });
    return Promise.all(files.map((file) => importFont(runtime, file)));
  });
}
