import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getSignatureSize, SIGNATURE_STROKE_WIDTH } from '../../core/annotations/signaturePath';
import type { Signature } from '../../core/entities/Signature';

/** Draws a signature as large as fits in its parent. */
export const SignatureImage = memo(function SignatureImage({
  svgPath,
  color,
}: Pick<Signature, 'svgPath' | 'color'>): ReactElement {
  const { width, height } = getSignatureSize(svgPath);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={svgPath}
        fill="none"
        stroke={color}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
