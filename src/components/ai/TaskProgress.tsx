import type { ReactElement } from 'react';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { Button } from '../Button';
import { Section } from '../GroupedCard';
import { ProgressCard } from '../ProgressCard';
import { useDialogs } from '../sheets/useDialogs';
import { useAiMessages } from './useAiMessages';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** A running task of many requests. Leaving the screen ends it, so that asks first. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const t = useAiMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  useLeaveGuard(true, () =>
    dialogs.confirm({
      title: t('leaveTitle'),
      confirmLabel: t('stopAndLeave'),
      cancelLabel: t('keepGoing'),
      isDestructive: true,
    }),
  );
  return (
    <Section>
      <ProgressCard label={label} fraction={fraction} />
      <Button variant="outlined" label={common('cancel')} onPress={onCancel} />
    </Section>
  );
}
