import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useCommonMessages } from '../../../i18n/useCommonMessages';

/** Opens the form that saves the scan. */
export function SaveButton({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const t = useCommonMessages();
  return (
    <Button
      isCompact
      label={t('save')}
      isDisabled={isDisabled}
      onPress={() => router.navigate('/scan/save')}
    />
  );
}
