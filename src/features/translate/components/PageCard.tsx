import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { Icon } from '../../../components/Icon';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { PageTranslation } from '../../../use-cases/ai/translateDocument';
import { useTranslateMessages } from '../useTranslateMessages';

const SOURCE_EXCERPT_LENGTH = 300;

const ICON_PROPS_BY_STATUS = {
  noText: { icon: TriangleAlert, color: 'warning' },
  waiting: { icon: CircleDashed, color: 'textSecondary' },
  done: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

interface PageCardProps extends PageTranslation {
  /** The Retry button of a failed page. */
  children: ReactNode;
}

/** Memoized, because the list renders again whenever any page changes its state. */
export const PageCard = memo(function PageCard({
  pageIndex,
  sourceText,
  state,
  children,
}: PageCardProps): ReactElement {
  const t = useTranslateMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {common('pageNumber', { pageNumber: pageIndex + 1 })}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.status}>
          {t(state.status)}
        </AppText>
        {state.status === 'translating' ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon {...ICON_PROPS_BY_STATUS[state.status]} />
        )}
      </View>
      {(state.status === 'waiting' || state.status === 'translating') && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {sourceText.slice(0, SOURCE_EXCERPT_LENGTH)}
        </AppText>
      )}
      {state.status === 'done' && <AppText selectable>{state.text}</AppText>}
      {state.status === 'failed' && (
        <AppText color="danger">{getErrorMessage(state.error)}</AppText>
      )}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
  status: { flexShrink: 1 },
});
