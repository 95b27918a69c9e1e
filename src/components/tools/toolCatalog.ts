import type { Href } from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';
import Eraser from 'lucide-react-native/icons/eraser';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileStack from 'lucide-react-native/icons/file-stack';
import FileType from 'lucide-react-native/icons/file-type';
import Images from 'lucide-react-native/icons/images';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Merge from 'lucide-react-native/icons/merge';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanText from 'lucide-react-native/icons/scan-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Shrink from 'lucide-react-native/icons/shrink';
import Stamp from 'lucide-react-native/icons/stamp';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tags from 'lucide-react-native/icons/tags';
import Type from 'lucide-react-native/icons/type';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import type { ToolId } from '../../core/tools/tools';
import type { IconComponent } from '../Icon';

export const TOOL_SECTIONS = ['convert', 'organize', 'optimize', 'pro'] as const;

/** The tools that have a screen of their own, unlike the Viewer's editors. */
type CatalogToolId = Exclude<ToolId, 'annotate' | 'sign' | 'fill' | 'organize'>;

export interface CatalogEntry {
  id: CatalogToolId | 'fonts';
  icon: IconComponent;
  pathname: Extract<Exclude<Href, string>['pathname'], `/tools${string}`>;
}

/** The tiles of the Tools tab. Those that take a document also appear in its menu. */
export const TOOL_CATALOG: Record<(typeof TOOL_SECTIONS)[number], CatalogEntry[]> = {
  convert: [
    // To and from PDF
    { id: 'imageToPdf', icon: Images, pathname: '/tools/image-to-pdf' },
    { id: 'officeToPdf', icon: FileType, pathname: '/tools/office-to-pdf' },
    { id: 'export', icon: FileOutput, pathname: '/tools/export' },
  ],
  organize: [
    { id: 'merge', icon: Merge, pathname: '/tools/merge' },
    { id: 'split', icon: Scissors, pathname: '/tools/split' },
    { id: 'extract', icon: PackageOpen, pathname: '/tools/extract' },
  ],
  optimize: [
    { id: 'compress', icon: Shrink, pathname: '/tools/compress' },
    { id: 'ocr', icon: ScanText, pathname: '/tools/ocr' },
    { id: 'fonts', icon: Type, pathname: '/tools/fonts' },
  ],
  pro: [
    { id: 'compare', icon: FileDiff, pathname: '/tools/compare' },
    { id: 'watermark', icon: Stamp, pathname: '/tools/watermark' },
    { id: 'crop', icon: Crop, pathname: '/tools/crop' },
    { id: 'protect', icon: LockKeyhole, pathname: '/tools/protect' },
    { id: 'sanitize', icon: Eraser, pathname: '/tools/sanitize' },
    { id: 'diagnostics', icon: Stethoscope, pathname: '/tools/diagnostics' },
    { id: 'autoTag', icon: Tags, pathname: '/tools/auto-tag' },
    { id: 'aiMatch', icon: WandSparkles, pathname: '/tools/ai-match' },
    { id: 'batch', icon: FileStack, pathname: '/tools/batch' },
  ],
};

export function getCatalogEntry(toolId: ToolId): { id: CatalogToolId; icon: IconComponent } {
  for (const { id, icon } of Object.values(TOOL_CATALOG).flat()) {
    if (id === toolId) {
      return { id, icon };
    }
  }
  throw new Error(`toolId ${toolId} is not in TOOL_CATALOG`);
}
