import type { Tour } from './Tour';
import { tourAi } from './tourAi';
import { tourEditors } from './tourEditors';
import { tourFreeTools } from './tourFreeTools';
import { tourLibrary } from './tourLibrary';
import { tourProTools } from './tourProTools';
import { tourScanner } from './tourScanner';
import { tourSettings } from './tourSettings';

export const TOURS_BY_AREA: Record<string, (tour: Tour) => Promise<void>> = {
  Library: tourLibrary,
  Scanner: tourScanner,
  'Viewer and editor': tourEditors,
  'free tool': tourFreeTools,
  'Pro tool': tourProTools,
  AI: tourAi,
  Settings: tourSettings,
};
