import type { ReactElement } from 'react';

import { PageStrip } from '../../../components/scanning/PageStrip';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { useScanDraft } from '../data/useScanDraft';
import { ScanThumbnail } from './ScanThumbnail';

interface ScanPageStripProps {
  selectedIndex?: number;
  onSelect: (page: ScanPage) => void;
}

export function ScanPageStrip(props: ScanPageStripProps): ReactElement {
  const { pages, movePage } = useScanDraft();
  return (
    <PageStrip
      {...props}
      pages={pages}
      getKey={(page) => page.id}
      renderThumbnail={(page) => <ScanThumbnail page={page} />}
      onMove={movePage}
    />
  );
}
