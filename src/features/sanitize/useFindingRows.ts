import Code from 'lucide-react-native/icons/code';
import FileClock from 'lucide-react-native/icons/file-clock';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Tag from 'lucide-react-native/icons/tag';

import type { IconComponent } from '../../components/Icon';
import {
  FINDING_TYPES_BY_KIND,
  hiddenDataKindSchema,
  type Finding,
} from '../../core/tools/hiddenData';
import { useSanitizeMessages } from './useSanitizeMessages';

const KINDS = [...hiddenDataKindSchema.options, 'revisions'] as const;
const ICONS = {
  metadata: Tag,
  links: Link,
  scripts: Code,
  attachments: Paperclip,
  hiddenLayers: Layers,
  revisions: FileClock,
};

interface FindingRow {
  kind: (typeof KINDS)[number];
  hasFindings: boolean;
  rowProps: { icon: IconComponent; label: string; description: string };
}

/** Describes findings in the user's words, in one row for each kind. */
export function useFindingRows(findings: Finding[]): FindingRow[] {
  const t = useSanitizeMessages();

  function describeFinding({ type, count, examples }: Finding): string {
    const summary = t(type, { count });
    return examples.length > 0 ? `${summary}: ${examples.join(' · ')}` : summary;
  }

  return KINDS.map((kind) => {
    const lines = FINDING_TYPES_BY_KIND[kind]
      .flatMap((type) => findings.filter((finding) => finding.type === type))
      .map(describeFinding);
    const hasFindings = lines.length > 0;
    const description = hasFindings ? lines.join('\n') : t('noneFound');
    return { kind, hasFindings, rowProps: { icon: ICONS[kind], label: t(kind), description } };
  });
}
