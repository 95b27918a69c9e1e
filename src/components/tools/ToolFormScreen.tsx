import { attempt } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import type { ToolRules } from '../../core/tools/tools';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { assertInputSize } from '../../use-cases/tools/runToolJob';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScrollScreen } from '../Screen';
import { RecentDocuments } from './RecentDocuments';
import { ToolSourceCard } from './ToolSourceCard';
import { useToolMessages } from './useToolMessages';
import type { ToolSource } from './useToolSource';

/** Shown once the source is complete, unlocked and within the size limit. */
export interface ToolFormContent {
  /** The options. */
  children?: ReactNode;
  /** Follows the options, or stands beside them on a tablet. */
  preview?: ReactNode;
  /** The options that follow the preview. */
  moreOptions?: ReactNode;
}

interface ToolFormScreenProps extends ToolFormContent {
  title: string;
  rules: ToolRules;
  source: ToolSource;
  /** The failure of the last job, or null. */
  error: unknown;
  hasValidOptions: boolean;
  onRun: () => void;
}

/** A tool's source, options and preview, above Run. */
export function ToolFormScreen({
  title,
  rules,
  source,
  error,
  hasValidOptions,
  onRun,
  children,
  preview,
  moreOptions,
}: ToolFormScreenProps): ReactElement {
  const t = useToolMessages();
  const getErrorMessage = useErrorMessage();
  const { isTablet } = useWindowClass();
  const { passwords } = useRuntime();
  useObservable(passwords.passwordsByDocumentId);

  const { documents } = source;
  const sizeError = findSizeError(documents, rules);
  const lockedDocument = documents.find((document) => passwords.isLocked(document));
  const needsDocuments = documents.length < rules.minInputCount;
  const sourceCard = rules.maxInputCount > 0 && <ToolSourceCard source={source} rules={rules} />;

  if (needsDocuments || documents.length > rules.maxInputCount || lockedDocument || sizeError) {
    const button = lockedDocument ? (
      <Button
        icon={Lock}
        label={t('unlockToContinue')}
        onPress={() => void passwords.requestPassword(lockedDocument, 'user')}
      />
    ) : (
      <Button label={t('run')} isDisabled onPress={onRun} />
    );
    return (
      <ScrollScreen title={title} footer={button}>
        {sourceCard}
        {sizeError && <Notice tone="error" message={getErrorMessage(sizeError)} />}
        {lockedDocument && <Notice message={t('needsPassword', { title: lockedDocument.title })} />}
        {needsDocuments && <RecentDocuments source={source} />}
      </ScrollScreen>
    );
  }

  const errorNotice = error !== null && <Notice tone="error" message={getErrorMessage(error)} />;
  const footer = <Button label={t('run')} isDisabled={!hasValidOptions} onPress={onRun} />;
  if (isTablet && preview !== undefined) {
    return (
      <ScrollScreen title={title} footer={footer} isWide>
        <View style={styles.panes}>
          <View style={styles.pane}>{preview}</View>
          <View style={styles.pane}>
            {errorNotice}
            {sourceCard}
            {children}
            {moreOptions}
          </View>
        </View>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={title} footer={footer}>
      {errorNotice}
      {sourceCard}
      {children}
      {preview}
      {moreOptions}
    </ScrollScreen>
  );
}

/** With several inputs the limit depends on the tool, so only the job checks it. */
function findSizeError(documents: Document[], rules: ToolRules): Error | null {
  if (rules.isReadOnly || rules.maxInputCount > 1) {
    return null;
  }
  const [error] = attempt<void, Error>(() => assertInputSize(documents));
  return error;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: SPACING.lg },
  pane: { flex: 1, gap: SPACING.md },
});
