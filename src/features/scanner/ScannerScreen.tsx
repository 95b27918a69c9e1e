import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/QueryView';
import type { CameraPermission, CameraSession } from '../../core/ports/Camera';
import type { IdFormat } from '../../core/scan/pageLayout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { ThemeNameContext } from '../../theme/useTheme';
import { CameraDeniedState, CameraFailedState } from './components/CameraStates';
import { ScannerHeader } from './components/ScannerHeader';
import { ScanPageStrip } from './components/ScanPageStrip';
import { ShutterBar } from './components/ShutterBar';
import { Viewfinder } from './components/Viewfinder';
import { useAddPages } from './data/useAddPages';
import { useCameraPermission } from './data/useCameraPermission';
import { useIsScreenActive } from './data/useIsScreenActive';
import { useScanDraft } from './data/useScanDraft';
import { openReview } from './openReview';

export function ScannerScreen(): ReactElement {
  const { retakenPageId } = useLocalSearchParams<{ retakenPageId?: string }>();
  const isActive = useIsScreenActive();
  const permission = useCameraPermission(isActive);
  const { pages } = useScanDraft();
  const [camera, setCamera] = useState<CameraSession | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [chosenIdFormat, setIdFormat] = useState<IdFormat | null>(null);

  // Another app may have released the camera by the time the user returns to this tab.
  useFocusEffect(useCallback(() => setHasCameraFailed(false), []));
  // The torch must not light up by itself on the next visit.
  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  const retakenPage = pages.find(({ id }) => id === retakenPageId);
  const idFormat = retakenPage ? retakenPage.idFormat : chosenIdFormat;
  const { isBusy, takePicture, importPhotos } = useAddPages({
    idFormat,
    replacedPageId: retakenPage?.id,
  });
  const hasCamera = permission.data === 'granted' && !hasCameraFailed;
  const changeIdFormat = retakenPage ? undefined : setIdFormat;
  const cancelRetake = (): void => router.setParams({ retakenPageId: undefined });
  // Leaving the tab instead would let the next visit's first picture replace the page.
  useAndroidBack(cancelRetake, isActive && retakenPage !== undefined);

  function renderCamera(status: CameraPermission): ReactNode {
    const importProps = { isImporting: isBusy, onImport: importPhotos };
    if (status !== 'granted') {
      return <CameraDeniedState {...importProps} />;
    }
    if (hasCameraFailed) {
      return <CameraFailedState {...importProps} onRetry={() => setHasCameraFailed(false)} />;
    }
    return (
      isActive && (
        <Viewfinder
          camera={camera}
          isTorchOn={isTorchOn}
          idFormat={idFormat}
          retakenPage={retakenPage}
          onIdFormatChange={changeIdFormat}
          onCameraChange={setCamera}
          onError={() => setHasCameraFailed(true)}
        />
      )
    );
  }

  return (
    <ThemeNameContext value="dark">
      {isActive && <StatusBar style="light" />}
      <View style={styles.screen}>
        <ScannerHeader
          hasCamera={hasCamera}
          isTorchOn={isTorchOn}
          idFormat={idFormat}
          onTorchChange={setIsTorchOn}
          onIdFormatChange={changeIdFormat}
        />
        <View style={styles.camera}>
          <QueryView query={permission}>{renderCamera}</QueryView>
        </View>
        {(hasCamera || pages.length > 0) && (
          <>
            <ScanPageStrip onSelect={openReview} />
            <ShutterBar
              isBusy={isBusy}
              canSave={pages.length > 0}
              onImport={importPhotos}
              onShutter={camera ? () => takePicture(camera) : undefined}
              onCancelRetake={retakenPage && cancelRetake}
            />
          </>
        )}
      </View>
    </ThemeNameContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  camera: { flex: 1 },
});
