import { useId, type ReactElement } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

// Greys against which both black and white artwork shows, in either theme.
const LIGHT_SQUARE_COLOR = '#d4d4d8';
const DARK_SQUARE_COLOR = '#b4b4bb';

/** The usual backdrop of a transparent image. */
export function Checkerboard(): ReactElement {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={LIGHT_SQUARE_COLOR} />
          <Path d="M0 0h8v16h8V8H0z" fill={DARK_SQUARE_COLOR} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
