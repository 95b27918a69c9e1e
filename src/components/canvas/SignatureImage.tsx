import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getSignatureSize } from '../../core/annotations/signaturePath';
import type { Signature } from '../../core/entities/Signature';
import { SignatureStrokes } from './SignatureStrokes';

/** Draws a signature as large as fits in its parent. */
export const SignatureImage = memo(function SignatureImage({
  svgPath,
  color,
}: Pick<Signature, 'svgPath' | 'color'>): ReactElement {
  const { width, height } = getSignatureSize(svgPath);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <SignatureStrokes svgPath={svgPath} color={color} />
    </Svg>
  );
});
