import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Import icons from `lucide-react-native/icons/<name>`: the package root bundles all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.5} />
    </View>
  );
}

/** An icon on a tinted, rounded square whose side is `size`. */
export function TintedIcon({ icon, color = 'accent', size = 40 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accentTint,
      }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
