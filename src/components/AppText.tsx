import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
