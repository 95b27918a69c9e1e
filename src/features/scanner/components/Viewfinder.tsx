import { takeRightWhile } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { MeasuredView } from '../../../components/MeasuredView';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { fitSize } from '../../../core/geometry/shapes';
import type { CameraSession } from '../../../core/ports/Camera';
import { orientLike, type IdFormat } from '../../../core/scan/pageLayout';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { createStyles } from '../../../theme/createStyles';
import { MaxFontScaleContext } from '../../../theme/MaxFontScaleContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useLiveDetection } from '../data/useLiveDetection';
import { useScanDraft } from '../data/useScanDraft';
import { useScannerMessages } from '../useScannerMessages';
import { ViewfinderOverlay } from './ViewfinderOverlay';

/** The sensor's shape. iOS crops photos to the preview and Android does not, so the two match. */
const SENSOR_SHAPE = { width: 3, height: 4 };

interface ViewfinderProps {
  camera: CameraSession | null;
  isTorchOn: boolean;
  idFormat: IdFormat | null;
  retakenPage: ScanPage | undefined;
  /** Undefined while the mode cannot change. */
  onIdFormatChange: ((idFormat: IdFormat) => void) | undefined;
  /** Has to be stable. Receives null when the camera stops. */
  onCameraChange: (camera: CameraSession | null) => void;
  onError: () => void;
}

/** The running camera, with the outline of what it sees and a hint. */
export function Viewfinder({
  camera,
  isTorchOn,
  idFormat,
  retakenPage,
  onIdFormatChange,
  onCameraChange,
  onError,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const t = useScannerMessages();
  const { Preview } = useRuntime().services.camera;
  const { pages } = useScanDraft();
  const previewShape = orientLike(SENSOR_SHAPE, useWindowDimensions());
  const detection = useLiveDetection(useSettings().showsLiveEdges ? camera : null);
  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  function getHint(): string {
    if (retakenPage) {
      return t('hintRetake', { pageNumber: pages.indexOf(retakenPage) + 1 });
    }
    if (idFormat === 'card') {
      const sideCount = takeRightWhile(pages, (page) => page.idFormat === 'card').length;
      return t(sideCount % 2 === 0 ? 'hintFront' : 'hintBack');
    }
    if (idFormat === 'passport') {
      return t('hintPassport');
    }
    return t(detection?.corners ? 'documentFound' : 'hintSearching');
  }

  return (
    <>
      <MeasuredView>
        {(bounds) => (
          <View style={[styles.preview, fitSize(previewShape, bounds)]}>
            <Preview isTorchOn={isTorchOn} onReady={onCameraChange} onError={onError} />
            <ViewfinderOverlay
              size={fitSize(previewShape, bounds)}
              detection={detection}
              idFormat={idFormat}
            />
          </View>
        )}
      </MeasuredView>
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <View aria-live="polite" style={styles.hint}>
            <AppText variant="captionStrong" isCentered>
              {getHint()}
            </AppText>
          </View>
          {idFormat && onIdFormatChange && (
            <View style={styles.idFormats}>
              <SegmentedControl
                label={t('idFormat')}
                options={[
                  { value: 'card', label: t('card') },
                  { value: 'passport', label: t('passport') },
                ]}
                value={idFormat}
                onChange={onIdFormatChange}
              />
            </View>
          )}
        </MaxFontScaleContext>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { overflow: 'hidden', backgroundColor: colors.surface },
  controls: { alignItems: 'center', justifyContent: 'space-between', padding: SPACING.sm },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scrim,
  },
  idFormats: { minWidth: 190 },
}));
