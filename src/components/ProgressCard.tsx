import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './GroupedCard';
import { ProgressBar } from './ProgressBar';

/** The state of a running job. */
export function ProgressCard(props: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="bodyStrong" style={styles.label}>
          {props.label}
        </AppText>
        <AppText color="textSecondary" style={styles.percent}>
          {formatPercent(props.fraction)}
        </AppText>
      </View>
      <ProgressBar {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  label: { maxWidth: '85%' },
  percent: { marginLeft: 'auto' },
});
