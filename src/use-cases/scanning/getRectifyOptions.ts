import type { z } from 'zod';

import type { ScanPage } from '../../core/entities/ScanDraft';
import type { rectifyImage } from '../../core/operations/rectifyImage';
import { getIdElongation } from '../../core/scan/pageLayout';

/** The previews and the saved PDF both use these, so that they match. */
export function getRectifyOptions(page: ScanPage): z.input<typeof rectifyImage.optionsSchema> {
  const { corners, filter, quarterTurns, idFormat } = page;
  const elongation = idFormat && corners ? getIdElongation(idFormat) : undefined;
  return { corners, filter, quarterTurns, elongation };
}
