import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { useDialogs } from '../../../components/sheets/useDialogs';
import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useScanDraft } from '../data/useScanDraft';
import { useScannerMessages } from '../useScannerMessages';
import { FilterPicker } from './FilterPicker';

export function ReviewToolbar({
  page,
  onDelete,
}: {
  page: ScanPage;
  onDelete: () => void;
}): ReactElement {
  const t = useScannerMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const { updatePages } = useScanDraft();

  const cropPage = (): void =>
    router.navigate({ pathname: '/scan/crop', params: { pageId: page.id } });
  const rotatePage = (): void =>
    updatePages([page.id], ({ quarterTurns }) => ({ quarterTurns: (quarterTurns + 1) % 4 }));
  const selectFilter = (): void =>
    void dialogs.openSheet({
      title: t('filter'),
      render: (close) => <FilterPicker page={page} onDone={close} />,
    });
  const retakePage = (): void =>
    router.dismissTo({ pathname: '/scan', params: { retakenPageId: page.id } });

  return (
    <Toolbar>
      <ToolbarButton icon={Crop} label={t('crop')} onPress={cropPage} />
      <ToolbarButton icon={RotateCw} label={t('rotate')} onPress={rotatePage} />
      <ToolbarButton icon={WandSparkles} label={t('filter')} onPress={selectFilter} />
      <ToolbarButton icon={Camera} label={t('retake')} onPress={retakePage} />
      <ToolbarButton icon={FileX} label={common('delete')} color="danger" onPress={onDelete} />
    </Toolbar>
  );
}
