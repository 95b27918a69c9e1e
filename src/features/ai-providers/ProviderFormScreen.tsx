import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { Card, GroupedCard, Section } from '../../components/GroupedCard';
import { playSuccessHaptic } from '../../components/haptics';
import { navigateBack } from '../../components/navigation';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { useDialogs } from '../../components/sheets/useDialogs';
import { getHost } from '../../core/ai/hostnames';
import { MAX_PROVIDER_LABEL_LENGTH, type ProviderDraft } from '../../core/ai/providerDraft';
import { isOpenRouter } from '../../core/ai/providerKinds';
import { useAction } from '../../hooks/useAction';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { saveProvider, testProvider } from '../../use-cases/ai/providers';
import { ConnectionFields } from './components/ConnectionFields';
import { ModelField } from './components/ModelField';
import { SavedProviderActions } from './components/SavedProviderActions';
import { SetupHelp } from './components/SetupHelp';
import { useProviderForm } from './data/useProviderForm';
import { useProviderMessages } from './useProviderMessages';

interface ProviderFormScreenProps {
  providerId: string | undefined;
  /** The kind of a new provider. */
  kindName: string | undefined;
  /** Closes the list of providers too after a save, back to the AI feature that needed one. */
  returnsToFeature: boolean;
}

export function ProviderFormScreen({
  providerId,
  kindName,
  returnsToFeature,
}: ProviderFormScreenProps): ReactElement {
  const t = useProviderMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const dialogs = useDialogs();
  const runtime = useRuntime();
  const form = useProviderForm(providerId, kindName);
  const { draft, baseUrl, savedProvider, updateDraft } = form;
  const host = baseUrl && getHost(baseUrl);

  const [isFinished, setIsFinished] = useState(false);
  useLeaveGuard(form.hasChanges && !isFinished, () =>
    dialogs.confirm({
      title: t('discardTitle'),
      confirmLabel: common('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    }),
  );
  useEffect(() => {
    if (isFinished && returnsToFeature) {
      router.dismiss(2);
    } else if (isFinished) {
      navigateBack();
    }
  }, [isFinished, returnsToFeature]);

  const save = useAction(async () => {
    if (form.validateFields()) {
      Keyboard.dismiss();
      await saveProvider(runtime, draft);
      playSuccessHaptic();
      setIsFinished(true);
    }
  });

  const [testedDraft, setTestedDraft] = useState<ProviderDraft>();
  const test = useCancellableTask((candidate: ProviderDraft, { signal }) =>
    testProvider(runtime, candidate, signal).finally(() => setTestedDraft(candidate)),
  );
  function startTest(): void {
    if (form.validateFields()) {
      Keyboard.dismiss();
      test.start(draft);
    }
  }

  const footer = (
    <>
      {testedDraft === draft && !test.isPending && (
        <Notice
          tone={test.error ? 'error' : 'success'}
          message={test.error ? getErrorMessage(test.error) : t('connected')}
        />
      )}
      <ButtonRow>
        <Button variant="outlined" label={t('test')} isBusy={test.isPending} onPress={startTest} />
        <Button label={common('save')} isBusy={save.isPending} onPress={save.mutate} />
      </ButtonRow>
    </>
  );
  return (
    <ScrollScreen title={t(draft.kind)} footer={footer}>
      <SetupHelp kind={draft.kind} />
      <Section footnote={host && t('testFootnote', { host })}>
        <Card>
          <ConnectionFields form={form} />
          <ModelField form={form} />
          <TextField
            label={t('label')}
            value={draft.label}
            placeholder={host}
            maxLength={MAX_PROVIDER_LABEL_LENGTH}
            onChangeText={(label) => updateDraft({ label })}
          />
        </Card>
      </Section>
      {isOpenRouter({ kind: draft.kind, baseUrl: baseUrl ?? '' }) && (
        <GroupedCard footnote={t('allowDataCollectionDescription')}>
          <SwitchRow
            label={t('allowDataCollection')}
            value={draft.allowsDataCollection}
            onChange={(allowsDataCollection) => updateDraft({ allowsDataCollection })}
          />
        </GroupedCard>
      )}
      {savedProvider && (
        <SavedProviderActions provider={savedProvider} onDeleted={() => setIsFinished(true)} />
      )}
    </ScrollScreen>
  );
}
