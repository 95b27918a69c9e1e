import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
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
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <TintedIcon icon={icon} size={72} />
      <View style={styles.column}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.column}>{children}</View>}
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
});
