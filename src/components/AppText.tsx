import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Above this, a long word of a title is wider than a small phone. */
const MAX_TITLE_FONT_SCALE = 1.4;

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
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
