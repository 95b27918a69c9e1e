import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../core/AppError';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { buyPro, restorePro } from '../../use-cases/entitlement';
import { Button } from '../Button';
import { playSuccessHaptic } from '../haptics';
import { Notice } from '../Notice';
import { useProMessages } from './useProMessages';

/** Buy with the store's price, Restore, and the outcome of the last attempt. */
export function PurchaseButtons({ onUnlocked }: { onUnlocked?: () => void }): ReactElement {
  const t = useProMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();

  const price = useQuery({
    queryKey: ['proPrice'],
    queryFn: () => runtime.services.billing.getPrice(),
  });
  const request = useMutation({
    mutationFn: (kind: 'buy' | 'restore') =>
      kind === 'buy' ? buyPro(runtime) : restorePro(runtime),
    onSuccess: (status) => {
      if (status === 'owned') {
        playSuccessHaptic();
        onUnlocked?.();
      }
    },
  });

  function reloadPrice(): void {
    request.reset();
    void price.refetch();
  }

  const error = request.error ?? price.error;
  return (
    <>
      {error && !hasErrorCode(error, 'cancelled') && (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      {request.data && <Notice message={t(request.data)} />}
      {price.isError ? (
        <Button label={common('retry')} onPress={reloadPrice} />
      ) : (
        <Button
          label={price.isSuccess ? t('buy', { price: price.data }) : t('loadingPrice')}
          isBusy={price.isPending || (request.isPending && request.variables === 'buy')}
          isDisabled={request.isPending}
          onPress={() => request.mutate('buy')}
        />
      )}
      <Button
        variant="plain"
        label={t('restore')}
        isBusy={request.isPending && request.variables === 'restore'}
        isDisabled={request.isPending}
        onPress={() => request.mutate('restore')}
      />
    </>
  );
}
