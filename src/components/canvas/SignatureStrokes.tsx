import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SIGNATURE_STROKE_WIDTH } from '../../core/annotations/signaturePath';
import type { Signature } from '../../core/entities/Signature';

/** A child of an `Svg`. */
export function SignatureStrokes({
  svgPath,
  color,
}: Pick<Signature, 'svgPath' | 'color'>): ReactElement {
  return (
    <Path
      d={svgPath}
      fill="none"
      stroke={color}
      strokeWidth={SIGNATURE_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
