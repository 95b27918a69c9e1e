import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { AppError } from '../../core/AppError';
import { getRemainingLockoutMs } from '../../core/protection/passwordLockout';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { PasswordRequest } from '../../use-cases/passwords/PasswordVault';
import { unlockDocument } from '../../use-cases/passwords/unlockDocument';
import { Button } from '../Button';
import { PasswordField } from '../form/PasswordField';
import { useOpenSheet } from '../sheets/SheetProvider';
import { useDocumentMessages } from './useDocumentMessages';

const COUNTDOWN_INTERVAL_MS = 250;

/** Opens a sheet whenever a use case asks for a password. Mount once. */
export function PasswordPrompt(): null {
  const t = useDocumentMessages();
  const openSheet = useOpenSheet();
  const pendingRequest = useObservable(useRuntime().passwords.pendingRequest);

  const showRequest = useEffectEvent(async (request: PasswordRequest) => {
    const descriptionKey =
      request.kind === 'owner' ? 'ownerPasswordDescription' : 'passwordDescription';
    const isUnlocked = await openSheet<boolean>({
      title: t('passwordTitle'),
      description: t(descriptionKey, { title: request.document.title }),
      render: (close) => <PasswordForm request={request} onUnlock={() => close(true)} />,
    });
    request.settle(isUnlocked ?? false);
  });
  useEffect(() => {
    if (pendingRequest) {
      void showRequest(pendingRequest);
    }
  }, [pendingRequest]);
  return null;
}

interface PasswordFormProps {
  request: PasswordRequest;
  onUnlock: () => void;
}

function PasswordForm({ request: { document, kind }, onUnlock }: PasswordFormProps): ReactElement {
  const t = useDocumentMessages();
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const [password, setPassword] = useState('');
  const seconds = useRemainingLockoutSeconds(document.id);
  const unlock = useMutation({
    mutationFn: () => unlockDocument(runtime, document.id, password, kind),
    onSuccess: onUnlock,
  });

  const canSubmit = password !== '' && seconds === 0 && !unlock.isPending;
  const error = seconds > 0 ? new AppError('passwordLockout', 'locked', { seconds }) : unlock.error;
  function submitPassword(): void {
    if (canSubmit) {
      unlock.mutate();
    }
  }

  return (
    <>
      <PasswordField
        autoFocus
        label={t(kind === 'owner' ? 'ownerPassword' : 'password')}
        value={password}
        error={error ? getErrorMessage(error) : undefined}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('unlock')}
        isDisabled={!canSubmit}
        isBusy={unlock.isPending}
        onPress={submitPassword}
      />
    </>
  );
}

function useRemainingLockoutSeconds(documentId: string): number {
  const allAttempts = useObservable(useRuntime().storage.passwordAttempts.records);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const attempts = allAttempts.find(({ id }) => id === documentId);
  return Math.ceil(getRemainingLockoutMs(attempts, nowMs) / 1000);
}
