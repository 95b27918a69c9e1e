import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/tokens';

// An empty track would look as if nothing had started.
const MIN_VISIBLE_PERCENT = 3;

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
