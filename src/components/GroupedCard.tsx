import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface SectionProps {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** Content with a caption above it and a footnote below it. */
export function Section({ caption, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {caption !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.note}>
          {caption}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** A card with padding, for content other than rows. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a divider between its direct children. */
export function GroupedCard({ children, ...sectionProps }: SectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.md, gap: SPACING.md },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
