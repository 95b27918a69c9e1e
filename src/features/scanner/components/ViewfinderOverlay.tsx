import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '../../../core/geometry/shapes';
import { FULL_FRAME_CORNERS } from '../../../core/scan/corners';
import { getIdGuideCorners } from '../../../core/scan/getIdGuideCorners';
import { isLandscape, type IdFormat } from '../../../core/scan/pageLayout';
import { useTheme } from '../../../theme/useTheme';
import type { LiveDetection } from '../../../use-cases/scanning/watchDocumentEdges';
import { toOutlinePath } from '../toOutlinePath';

interface ViewfinderOverlayProps {
  size: Size;
  detection: LiveDetection | null;
  idFormat: IdFormat | null;
}

export function ViewfinderOverlay({
  size,
  detection,
  idFormat,
}: ViewfinderOverlayProps): ReactElement {
  const { colors } = useTheme();
  const guidePath = idFormat && toOutlinePath(getIdGuideCorners(idFormat, size), size);
  // A phone that is held sideways turns its frames but not its preview, and does not say which way.
  const isFrameUpright = detection && isLandscape(detection.frameSize) === isLandscape(size);
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      {guidePath && (
        <>
          <Path
            d={toOutlinePath(FULL_FRAME_CORNERS, size) + guidePath}
            fill={colors.scrim}
            fillRule="evenodd"
          />
          <Path
            d={guidePath}
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </>
      )}
      {isFrameUpright && detection.corners && (
        <Path
          d={toOutlinePath(detection.corners, size)}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
