import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../core/AppError';
import type { ErrorCode } from '../../core/errorCodes';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { useAiMessages } from './useAiMessages';

/** The failures that another address, key or model can resolve. */
const PROVIDER_ERROR_CODES: ErrorCode[] = [
  'contextOverflow',
  'providerDataPolicy',
  'providerIncompatible',
  'providerRedirected',
  'providerRefused',
  'serverUnreachable',
];

interface AiErrorNoticeProps {
  error: unknown;
  providerId: string;
  onRetry: () => void;
}

/** A failed request, with Retry. */
export function AiErrorNotice({ error, providerId, onRetry }: AiErrorNoticeProps): ReactElement {
  const t = useAiMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice tone="error" message={getErrorMessage(error)}>
      <ButtonRow>
        <Button variant="outlined" label={common('retry')} onPress={onRetry} />
        {hasErrorCode(error, ...PROVIDER_ERROR_CODES) && (
          <Button
            variant="plain"
            label={t('editProvider')}
            onPress={() =>
              router.navigate({ pathname: '/ai-providers/edit', params: { providerId } })
            }
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
