import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { PasswordField } from '../../../components/form/PasswordField';
import { AppError } from '../../../core/AppError';
import { getRemainingLockoutMs } from '../../../core/protection/passwordLockout';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useDiagnosticsMessages } from '../useDiagnosticsMessages';

export interface PasswordSubmission {
  password: string;
  /** Starts at 1. */
  attemptNumber: number;
  submittedAtMs: number;
}

interface FilePasswordFormProps {
  error: AppError;
  /** The submission that caused `error`. All of those before it failed too. */
  lastSubmission: PasswordSubmission | undefined;
  onSubmit: (submission: PasswordSubmission) => void;
}

/** Asks for the password of a file that is not in the Library. */
export function FilePasswordForm({
  error,
  lastSubmission,
  onSubmit,
}: FilePasswordFormProps): ReactElement {
  const t = useDiagnosticsMessages();
  const getErrorMessage = useErrorMessage();
  const [password, setPassword] = useState('');
  const [lockoutError, setLockoutError] = useState<AppError>();
  const message = getErrorMessage(lockoutError ?? error);

  function submitPassword(): void {
    const nowMs = Date.now();
    const { attemptNumber: failureCount = 0, submittedAtMs: lastFailureMs = 0 } =
      lastSubmission ?? {};
    const seconds = Math.ceil(getRemainingLockoutMs({ failureCount, lastFailureMs }, nowMs) / 1000);
    if (seconds > 0) {
      setLockoutError(
        new AppError('passwordLockout', `failureCount is ${failureCount}`, { seconds }),
      );
    } else if (password !== '') {
      setLockoutError(undefined);
      onSubmit({ password, attemptNumber: failureCount + 1, submittedAtMs: nowMs });
    }
  }

  return (
    <>
      <PasswordField
        autoFocus
        label={t('password')}
        hint={message}
        error={lastSubmission && message}
        enterKeyHint="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button label={t('unlock')} isDisabled={password === ''} onPress={submitPassword} />
    </>
  );
}
