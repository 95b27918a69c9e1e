import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Headline } from './Headline';
import type { IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, unavailable or failed. */
export function EmptyState({ children, ...headline }: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <Headline {...headline} />
      {children && <View style={styles.buttons}>{children}</View>}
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
    paddingBottom: SPACING.xxl,
  },
  buttons: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
