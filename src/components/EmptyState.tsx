import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useWindowClass } from '../theme/useWindowClass';
import { AppText } from './AppText';
import { TintedIcon, type IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, unavailable or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { hasLargeText } = useWindowClass();
  const columnStyle = [styles.column, hasLargeText && styles.wideColumn];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {!hasLargeText && <TintedIcon icon={icon} size={72} />}
      <View style={columnStyle}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={columnStyle}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  wideColumn: { maxWidth: 560 },
});
