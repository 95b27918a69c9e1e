import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../theme/tokens';
import { GlassSurface } from './GlassSurface';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const COLOR_BY_VARIANT = { glass: 'text', filled: 'onButton', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLOR_BY_VARIANT;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  color = COLOR_BY_VARIANT[variant],
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const Background = variant === 'glass' ? GlassSurface : View;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Background style={variant === 'filled' && styles.filled}>
        <Icon icon={icon} color={color} />
      </Background>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { padding: 10, borderRadius: RADIUS.full, backgroundColor: colors.button },
}));
