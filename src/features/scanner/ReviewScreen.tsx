import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PageOrderBar } from '../../components/scanning/PageOrderBar';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../components/sheets/useDialogs';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { ReviewToolbar } from './components/ReviewToolbar';
import { SaveButton } from './components/SaveButton';
import { ScanPagePreview } from './components/ScanPagePreview';
import { ScanPageStrip } from './components/ScanPageStrip';
import { useScanDraft } from './data/useScanDraft';
import { useScannerMessages } from './useScannerMessages';

export function ReviewScreen({
  initialPageId,
}: {
  initialPageId: string | undefined;
}): ReactElement {
  const t = useScannerMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const { pages, pageSize, movePage, deletePages } = useScanDraft();
  const [selectedPageId, setSelectedPageId] = useState(initialPageId);
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === selectedPageId),
  );
  const page = pages.at(pageIndex);

  if (!page) {
    return (
      <Screen>
        <Header title={t('review')} />
        <EmptyState icon={ScanLine} title={t('noPages')}>
          <Button label={t('backToCamera')} onPress={() => router.dismissTo('/scan')} />
        </EmptyState>
      </Screen>
    );
  }

  async function discardScan(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('discardTitle'),
      description: t('discardDescription'),
      confirmLabel: common('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePages(pages.map(({ id }) => id));
      router.dismissTo('/scan');
    }
  }

  async function deletePage(pageId: string): Promise<void> {
    const isConfirmed = await dialogs.confirmDeletion({
      title: t('deletePageTitle', { pageNumber: pageIndex + 1 }),
    });
    if (isConfirmed) {
      setSelectedPageId((pages.at(pageIndex + 1) ?? pages.at(pageIndex - 1))?.id);
      deletePages([pageId]);
    }
  }

  const actions = (
    <>
      <IconButton icon={Trash} label={t('discardScan')} onPress={() => void discardScan()} />
      <SaveButton />
    </>
  );
  return (
    <Screen>
      <Header title={t('review')} actions={actions} />
      <View style={styles.preview}>
        <ScanPagePreview key={page.id} page={page} pageSize={pageSize} />
      </View>
      <PageOrderBar pageIndex={pageIndex} pageCount={pages.length} onMove={movePage} />
      <ScanPageStrip selectedIndex={pageIndex} onSelect={({ id }) => setSelectedPageId(id)} />
      <ReviewToolbar
        page={page}
        onDelete={() => void (pages.length > 1 ? deletePage(page.id) : discardScan())}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
