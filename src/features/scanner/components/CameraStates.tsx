import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useScannerMessages } from '../useScannerMessages';

interface ImportProps {
  isImporting: boolean;
  onImport: () => void;
}

export function CameraDeniedState(props: ImportProps): ReactElement {
  const t = useScannerMessages();
  const common = useCommonMessages();
  const openSettings = useAction(({ services }) => services.systemSettings.openAppSettings());
  return (
    <EmptyState icon={CameraOff} title={t('cameraDeniedTitle')} message={t('cameraDeniedMessage')}>
      <Button label={common('openSettings')} onPress={openSettings.mutate} />
      <ImportButton {...props} />
    </EmptyState>
  );
}

export function CameraFailedState({
  onRetry,
  ...props
}: ImportProps & { onRetry: () => void }): ReactElement {
  const t = useScannerMessages();
  const common = useCommonMessages();
  return (
    <EmptyState icon={CameraOff} title={t('cameraFailedTitle')} message={t('cameraFailedMessage')}>
      <Button label={common('retry')} onPress={onRetry} />
      <ImportButton {...props} />
    </EmptyState>
  );
}

function ImportButton({ isImporting, onImport }: ImportProps): ReactElement {
  const t = useScannerMessages();
  return (
    <Button
      variant="outlined"
      icon={Images}
      label={t('importInstead')}
      isBusy={isImporting}
      onPress={onImport}
    />
  );
}
