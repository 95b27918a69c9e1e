import { use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { TYPOGRAPHY, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type TextVariant = keyof typeof TYPOGRAPHY;

/** Above this, a long word of a title is wider than a small phone. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { title: 1.4 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale =
    maxFontSizeMultiplier ?? use(MaxFontScaleContext) ?? MAX_FONT_SCALE_BY_VARIANT[variant];
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
