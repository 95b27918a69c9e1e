import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCommonMessages } from '../i18n/useCommonMessages';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

export function LoadingState(): ReactElement {
  const t = useCommonMessages();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      // React Native translates `aria-*` props only in its basic components.
      accessibilityLabel={t('loading')}
      color={colors.accent}
      style={styles.loading}
    />
  );
}

export function ErrorState(props: { error: unknown; onRetry: () => void }): ReactElement {
  const t = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('somethingWentWrong')}
      message={getErrorMessage(props.error)}
    >
      <Button variant="outlined" label={t('retry')} onPress={props.onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Set this when `children` renders a whole screen: the other states then get one too. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with Retry, or its data. */
export function QueryView<Data>({ query, screenTitle, children }: QueryViewProps<Data>): ReactNode {
  if (query.isSuccess) {
    return children(query.data);
  }
  const state = query.isError ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
  if (screenTitle === undefined) {
    return state;
  }
  return (
    <Screen>
      <Header title={screenTitle} />
      {state}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: SPACING.xl } });
