import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GlassSurface } from '../../../components/GlassSurface';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';

interface HeaderPillProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  text?: string;
  /** Makes the pill a switch. */
  isOn?: boolean;
  /** Without it the pill is disabled. */
  onPress: (() => void) | undefined;
}

/** A glass control above the camera, filled while it is on. */
export function HeaderPill({ icon, label, text, isOn, onPress }: HeaderPillProps): ReactElement {
  const styles = useStyles();
  const Background = isOn ? View : GlassSurface;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={!onPress}
      onPress={onPress}
      style={styles.target}
    >
      <Background style={[styles.pill, text !== undefined && styles.wide, isOn && styles.filled]}>
        <Icon icon={icon} />
        {text !== undefined && <AppText variant="captionStrong">{text}</AppText>}
      </Background>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  wide: { paddingHorizontal: 12 },
  filled: { borderRadius: RADIUS.full, backgroundColor: colors.button },
}));
