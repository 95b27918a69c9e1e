import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { PasswordField } from '../../../components/form/PasswordField';
import type { AppError } from '../../../core/AppError';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useDiagnosticsMessages } from '../useDiagnosticsMessages';

interface FilePasswordFormProps {
  error: AppError;
  onSubmit: (password: string) => void;
}

/** Asks for the password of a file that is not in the Library. */
export function FilePasswordForm({ error, onSubmit }: FilePasswordFormProps): ReactElement {
  const t = useDiagnosticsMessages();
  const message = useErrorMessage()(error);
  const [password, setPassword] = useState('');
  return (
    <>
      <PasswordField
        autoFocus
        label={t('password')}
        hint={message}
        error={error.code === 'wrongPassword' ? message : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button label={t('unlock')} isDisabled={password === ''} onPress={() => onSubmit(password)} />
    </>
  );
}
