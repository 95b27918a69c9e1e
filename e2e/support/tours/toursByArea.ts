import type { Tour } from './Tour';
import { tourAi } from './tourAi';
import { tourEditors } from './tourEditors';
import { tourForms } from './tourForms';
import { tourFreeTools } from './tourFreeTools';
import { tourLibrary } from './tourLibrary';
import { tourProTools } from './tourProTools';
import { tourScanner } from './tourScanner';
import { tourSettings } from './tourSettings';
import { tourViewer } from './tourViewer';

export const TOURS_BY_AREA: Record<string, (tour: Tour) => Promise<void>> = {
  Library: tourLibrary,
  Scanner: tourScanner,
  Viewer: tourViewer,
  editor: tourEditors,
  form: tourForms,
  'free tool': tourFreeTools,
  'Pro tool': tourProTools,
  AI: tourAi,
  Settings: tourSettings,
};
