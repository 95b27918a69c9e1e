import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../theme/tokens';
import { useWindowClass } from '../theme/useWindowClass';
import { AppText } from './AppText';
import { TintedIcon, type IconComponent } from './Icon';

interface HeadlineProps {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  titleVariant?: 'heading' | 'title';
  message?: string;
}

/** A centred icon, title and message at the top of a screen's content. */
export function Headline({
  icon,
  iconColor,
  title,
  titleVariant = 'heading',
  message,
}: HeadlineProps): ReactElement {
  const { hasLargeText } = useWindowClass();
  return (
    <View style={styles.container}>
      {!hasLargeText && <TintedIcon icon={icon} color={iconColor} size={56} />}
      <AppText role="heading" variant={titleVariant} isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { marginTop: SPACING.sm },
});
