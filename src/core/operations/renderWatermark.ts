import { defineOperation } from '../engine/defineOperation';
import { sizeSchema } from '../geometry/shapes';
import { watermarkContentSchema } from './addWatermark';

/** Renders the mark that `addWatermark` would draw to a PNG, and returns its exact proportions. */
export const renderWatermark = defineOperation({
  name: 'renderWatermark',
  // The render thread keeps the previewed document cached while the user types.
  thread: 'job',
  optionsSchema: watermarkContentSchema,
  resultSchema: sizeSchema,
});
