import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { LanguageRow } from '../../../components/ai/LanguageRow';
import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { ProviderPicker, type ProviderSelection } from '../../../components/ai/ProviderPicker';
import { SaveResultButtons } from '../../../components/ai/SaveResultButtons';
import { useLanguageName } from '../../../components/ai/useLanguageName';
import { Button } from '../../../components/Button';
import { ContentColumn } from '../../../components/ContentColumn';
import { GroupedCard } from '../../../components/GroupedCard';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { TaskProgress } from '../../../components/tools/TaskProgress';
import { getHost } from '../../../core/ai/hostnames';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useTranslationTask, type StoredTranslation } from '../data/useTranslationTask';
import { useTranslateMessages } from '../useTranslateMessages';
import { PageCard } from './PageCard';

export interface TranslationViewProps extends ProviderSelection {
  document: Document;
  translation: StoredTranslation;
  onSelectLanguage: (languageCode: string) => void;
}

export function TranslationView({
  document,
  translation,
  onSelectLanguage,
  ...selection
}: TranslationViewProps): ReactElement {
  const t = useTranslateMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const getLanguageName = useLanguageName();
  const { provider } = selection;
  const { languageCode } = translation;
  const task = useTranslationTask(translation, provider);
  const translateRemainingPages = (): void => task.start(undefined);

  const pageCount = task.pages.filter(({ state }) => state.status !== 'noText').length;
  const doneCount = task.pages.filter(({ state }) => state.status === 'done').length;
  const remainingCount = pageCount - doneCount;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('deleteTitle'),
      description: t('deleteDescription'),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      task.deleteTranslation();
    }
  }

  /** A page without a translation keeps its place in the saved file, with the reason. */
  function renderSaveButtons(): ReactElement {
    const title = `${document.title} – ${getLanguageName(languageCode)}`;
    const sections = task.pages.map(({ pageIndex, state }) => {
      const heading = common('pageNumber', { pageNumber: pageIndex + 1 });
      const reason = t(state.status === 'noText' ? 'noText' : 'notTranslated');
      return { heading, text: state.status === 'done' ? state.text : `[${reason}]` };
    });
    return (
      <SaveResultButtons
        sourceDocumentId={document.id}
        result={{ title, format: 'plainText', languageCode, sections }}
        isSecondary={remainingCount > 0}
      />
    );
  }

  function renderFooter(): ReactElement {
    if (task.error) {
      return (
        <AiErrorNotice
          error={task.error}
          providerId={provider.id}
          onRetry={translateRemainingPages}
        />
      );
    }
    if (remainingCount === 0) {
      return renderSaveButtons();
    }
    const label = t(doneCount > 0 ? 'resume' : 'start', { count: remainingCount });
    return <Button label={label} onPress={translateRemainingPages} />;
  }

  const actions = (
    <>
      <ProviderPicker {...selection} />
      {doneCount > 0 && (
        <IconButton
          icon={Trash}
          label={t('deleteTranslation')}
          onPress={() => void confirmDeletion()}
        />
      )}
    </>
  );
  const options = (
    <View style={styles.options}>
      <MissingTextNotice document={document} />
      <GroupedCard footnote={t('sendsEachPage', { host: getHost(provider.baseUrl) })}>
        <LanguageRow label={t('targetLanguage')} value={languageCode} onChange={onSelectLanguage} />
      </GroupedCard>
      {doneCount > 0 && remainingCount > 0 && renderSaveButtons()}
    </View>
  );
  return (
    <Screen>
      <Header title={t('title')} actions={!task.isPending && actions} />
      <ContentColumn>
        {task.isPending && (
          <View style={[styles.content, styles.options]}>
            <TaskProgress
              label={t('progress', { doneCount, pageCount })}
              fraction={doneCount / pageCount}
              onCancel={task.cancel}
            />
          </View>
        )}
        <FlashList
          data={task.pages}
          keyExtractor={({ pageIndex }) => String(pageIndex)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={task.isPending ? null : options}
          renderItem={({ item: page }) => (
            <PageCard {...page}>
              {page.state.status === 'failed' && (
                <Button
                  variant="outlined"
                  label={t('retryPage', { pageNumber: page.pageIndex + 1 })}
                  isDisabled={task.isPending}
                  onPress={() => task.start(page.pageIndex)}
                />
              )}
            </PageCard>
          )}
        />
      </ContentColumn>
      <ScreenFooter>{!task.isPending && renderFooter()}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  options: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
