import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PageStrip } from '../../../components/scanning/PageStrip';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { useScanDraft } from '../data/useScanDraft';
import { useScanPageImage } from '../data/useScanPageImage';

const THUMBNAIL_PIXEL_COUNT = 60_000;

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

function ScanThumbnail({ page }: { page: ScanPage }): ReactElement {
  const { data: uri } = useScanPageImage(page, THUMBNAIL_PIXEL_COUNT);
  return (
    <Image
      aria-hidden
      source={uri}
      contentFit="contain"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
